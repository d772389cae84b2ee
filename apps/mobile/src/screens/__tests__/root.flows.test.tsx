import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { DEMO_TOKEN } from '../../stand-in/site';
import { JIRA_URL } from '../../test-utils/phone';
import { at, fill, tap, wait } from '../../test-utils/screens';

jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('../../../wiring/jiraAccess', () => {
  const { jiraOver } = jest.requireActual('../../jira/axiosClient');
  const { asAdapter } = jest.requireActual('../../stand-in/adapter');
  const { startJira } = jest.requireActual('../../test-utils/phone');
  const adapter = asAdapter(startJira().exchange);
  return { jiraAccess: { openJira: jiraOver({ adapter }), demoSignIn: null } };
});

test('a root that Android mounts again, for a new font size, keeps the store and its draft', async () => {
  await render(<App />);
  await wait();
  await fill({ 'setup-url': JIRA_URL, 'setup-token': DEMO_TOKEN });
  await tap('setup-submit');
  await fill({ 'log-comment': 'Half a sentence' });
  await screen.unmount();
  await render(<App />);
  await wait();
  expect(at('log-comment')).toHaveDisplayValue('Half a sentence');
});
