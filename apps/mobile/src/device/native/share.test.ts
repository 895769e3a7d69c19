import Share from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('opens the share sheet without treating cancellation as a failure', async () => {
  await share.shareText('Join us');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join us', failOnCancel: false });
});
