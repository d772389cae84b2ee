import { isSameSignIn } from '../../domain/accounts';
import { ProblemError, renameProblems } from '../../domain/problems';
import type { Connection } from '../../domain/records';
import { selectStoredData, userDataWiped } from '../../state/root';
import { signedIn, tokenRejected } from '../../state/session';
import type { SignInForm } from '../../validation/signInForm';
import { oneAtATime } from '../writes/sendTracked';
import { outcomeOf, type Outcome, type Services, type UseCase } from '../useCase';

const CLOUD_HOST = /\.(?:atlassian\.net|jira\.com)\.?$/;

function closeClient({ session: current }: Services): void {
  current.jira?.close();
  current.jira = null;
}

function wipe(): UseCase<Promise<boolean>> {
  return (dispatch, getState, { persistence }) => {
    dispatch(userDataWiped());
    return persistence.startOver(() => selectStoredData(getState()));
  };
}

export function resumeSignIn(connection: Connection, token: string): UseCase {
  return (dispatch, _, services) => {
    closeClient(services);
    services.session.jira = services.openJira({
      baseUrl: connection.baseUrl,
      token,
      account: connection,
      onTokenRejected() {
        closeClient(services);
        dispatch(tokenRejected());
        void services.tokenStore.erase();
      },
    });
    dispatch(signedIn(connection));
  };
}

async function verify(
  { url, token }: SignInForm,
  { openJira, now }: Services
): Promise<Connection> {
  // Checked first, so that a company's token is not sent to Atlassian.
  if (CLOUD_HOST.test(new URL(url).hostname)) throw new ProblemError({ code: 'cloudAddress' });
  const jira = openJira({ baseUrl: url, token, account: null });
  try {
    const [account, server] = await Promise.all([
      jira.whoAmI().catch(
        renameProblems({
          offline: 'unreachable',
          notFound: 'wrongServer',
          badReply: 'wrongServer',
        })
      ),
      jira.serverInfo().catch(() => null),
    ]);
    if (server?.isCloud) throw new ProblemError({ code: 'cloudAddress' });
    const verifiedAt = new Date(now()).toISOString();
    return { ...account, baseUrl: url, serverVersion: server?.version ?? '', verifiedAt };
  } finally {
    jira.close();
  }
}

export function signIn(form: SignInForm): UseCase<Promise<Outcome<void>>> {
  const connect: UseCase<Promise<void>> = async (dispatch, getState, services) => {
    const connection = await verify(form, services);
    await services.tokenStore.keep(connection, form.token).catch(() => {
      throw new ProblemError({ code: 'keychain' });
    });
    const previous = getState().session.connection;
    if (previous && !isSameSignIn(previous, connection)) {
      // The old rows must be gone before the new connection is stored beside them.
      await dispatch(wipe());
    }
    dispatch(resumeSignIn(connection, form.token));
  };
  return oneAtATime<void>('signIn', (dispatch) => outcomeOf(dispatch(connect)));
}

export function signOut(): UseCase<Promise<void>> {
  return async (dispatch, _, services) => {
    closeClient(services);
    await Promise.all([dispatch(wipe()), services.tokenStore.erase()]);
  };
}
