import { issueCalls } from './issueCalls';
import type { OpenJira } from './JiraClient';
import { serverInfoReply } from './replies';
import { createTransport, WHO_AM_I, type Network } from './transport';
import { worklogCalls } from './worklogCalls';

export function jiraOver(network: Network): OpenJira {
  return (options) => {
    const transport = createTransport(options, network);
    return {
      whoAmI: () => transport.send(WHO_AM_I),
      serverInfo: () => transport.send({ path: '/serverInfo', reply: serverInfoReply }),
      ...worklogCalls(transport, options.account),
      ...issueCalls(transport),
      close: transport.close,
    };
  };
}
