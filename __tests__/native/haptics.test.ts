import {trigger} from 'react-native-haptic-feedback';
import {haptics} from '../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

describe('haptics', () => {
  it.each([
    ['selection', 'selection'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ] as const)('plays %s as %s', (feedback, expected) => {
    haptics.trigger(feedback);

    expect(trigger).toHaveBeenLastCalledWith(expected);
  });
});
