import {screen} from '@testing-library/react-native';
import {openNewPropertyForm} from '../../test/screenSetup';

it('acceptance check 10: Invalid postcode', async () => {
  const {user} = await openNewPropertyForm();

  await user.type(screen.getByLabelText('Postcode'), 'ABC', {skipBlur: true});

  expect(await screen.findByText('Enter a full UK postcode, like LS6 1AB')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save property'})).toBeDisabled();
});
