import { issueCalls } from './issueCalls';
import type { OpenJira } from './JiraClient';
import { serverInfoReply } from './replies';
import { createTransport, WHO_AM_I, type Network } from './transport';
import { workSearches } from './workSearches';
import { worklogCalls } from './worklogCalls';
import { worklogReplies } from './worklogReplies';

export function jiraOver(network: Network): OpenJira {
  return (options) => {
    const transport = createTransport(options, network);
    const replies = worklogReplies(options.account);
    return {
      whoAmI: () => transport.send(WHO_AM_I),
      serverInfo: () => transport.send({ path: '/serverInfo', reply: serverInfoReply }),
      ...workSearches(transport, replies),
      ...worklogCalls(transport, replies),
      ...issueCalls(transport, replies),
      close: transport.close,
    };
  };
}
