import { isSameSignIn } from '../../domain/accounts';
import { ProblemError, renameProblems } from '../../domain/problems';
import type { Connection } from '../../domain/types';
import { jiraAnswered, jiraFailed } from '../../state/contact';
import { userDataWiped } from '../../state/root';
import { signedIn, tokenRejected, wipeFailed } from '../../state/session';
import { toastShown } from '../../state/toast';
import type { SignInForm } from '../../validation/signInForm';
import { outcomeOf, persist, shared, type Outcome, type Services, type UseCase } from '../useCase';
import { clearForms } from '../writes/updatePending';

const CLOUD_HOST = /\.(?:atlassian\.net|jira\.com)\.?$/;

function closeClient({ session }: Services): void {
  session.jira?.close();
  session.jira = null;
  session.running = new Map();
  session.listFailures = new Map();
}

/** Removes all but the language. Resolves to whether storage let it go. */
function wipe(): UseCase<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    dispatch(userDataWiped());
    const isRemoved = await persistence.remove(() => true);
    const isLanguageLost = !(await dispatch(persist())) && !!getState().preferences.language;
    if (isRemoved && isLanguageLost) dispatch(toastShown({ code: 'languageNotSaved' }));
    return isRemoved;
  };
}

export function resumeSignIn(connection: Connection, token: string): UseCase {
  return (dispatch, getState, services) => {
    closeClient(services);
    services.session.jira = services.openJira({
      baseUrl: connection.baseUrl,
      token,
      account: connection,
      // The token stays in the keychain: some 401s pass, and Jira shows a token only once.
      onTokenRejected() {
        closeClient(services);
        dispatch(clearForms());
        dispatch(tokenRejected());
      },
      onContact(isAnswering) {
        if (isAnswering === getState().contact.isAnswering) return;
        dispatch(isAnswering ? jiraAnswered() : jiraFailed());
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
          refused: 'wrongServer',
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

/** An empty token means the saved one, which is tried on its own server only. */
export function signIn({ url, token: typed }: SignInForm): UseCase<Promise<Outcome<void>>> {
  const connect: UseCase<Promise<void>> = async (dispatch, getState, services) => {
    const { tokenStore } = services;
    const previous = getState().session.connection;
    const token = typed || (previous?.baseUrl === url ? await tokenStore.tokenFor(previous) : null);
    if (!token) throw new ProblemError({ code: 'tokenMissing' });

    const connection = await verify({ url, token }, services);
    await tokenStore.keep(connection, token).catch(() => {
      throw new ProblemError({ code: 'keychain' });
    });
    // Rows of another user, or of an unknown one, must be gone before this connection joins them.
    if (!(previous && isSameSignIn(previous, connection)) && !(await dispatch(wipe()))) {
      await tokenStore.erase();
      throw new ProblemError({ code: 'wipeFailed' });
    }
    dispatch(resumeSignIn(connection, token));
    await dispatch(persist());
  };
  return (dispatch, _, { session }) =>
    shared(session.running, 'sign in', () => outcomeOf(dispatch(connect)));
}

export function signOut(): UseCase<Promise<void>> {
  return async (dispatch, _, services) => {
    closeClient(services);
    const results = await Promise.all([dispatch(wipe()), services.tokenStore.erase()]);
    if (results.includes(false)) dispatch(wipeFailed());
  };
}
