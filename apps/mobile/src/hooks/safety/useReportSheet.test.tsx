import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Button } from '../../components/Button';
import { useReportSheet } from './useReportSheet';

const ROUTE = 'POST /groups/group-1/reports';
const target = { targetType: 'message', targetId: 'message-1' };

function Actions({ author }) {
  const { listSafetyActions, reportSheet } = useReportSheet('group-1');
  return (
    <>
      <Button label="Other" onPress={() => {}} />
      {listSafetyActions(target, author).map(({ label, onPress }) => (
        <Button key={label} label={label} onPress={onPress} />
      ))}
      {reportSheet}
    </>
  );
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openSheet() {
  renderWithProviders(<Actions />);
  await pressControl('button', 'Report message');
}

test.each([
  ['another person', { id: 'user-2', name: 'Kenji' }, ['Report message', 'Block Kenji']],
  ['a deleted account', { id: null, name: null }, ['Report message']],
  ['the user', { id: 'user-1', name: 'Mei' }, []],
])('the actions on content by %s', async (_name, author, expectedLabels) => {
  renderWithProviders(<Actions author={author} />);

  const [, ...buttons] = await screen.findAllByRole('button');

  expect(buttons).toHaveLength(expectedLabels.length);
  expectedLabels.forEach((label, index) => expect(buttons[index]).toHaveAccessibleName(label));
});

test('a report needs a reason', async () => {
  const requests = mockApi();
  await openSheet();

  await pressControl('button', 'Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a report that failed is sent again with its reason and details', async () => {
  mockApi({ [ROUTE]: { status: 503, data: { code: 'service_unavailable', message: '' } } });
  await openSheet();
  await pressControl('radio', 'Spam or a scam');
  fireEvent.changeText(screen.getByLabelText(/What happened/), 'Every day');
  await pressControl('button', 'Send report');
  await screen.findByRole('alert');
  const requests = mockApi({ [ROUTE]: { status: 204 } });

  await pressControl('button', 'Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  expect(JSON.parse(requests[0].data)).toEqual({ ...target, reason: 'spam', details: 'Every day' });
});
