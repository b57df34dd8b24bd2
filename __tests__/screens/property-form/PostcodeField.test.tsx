import {fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {useState, type ReactElement} from 'react';
import {PostcodeField} from '../../../src/screens/property-form/PostcodeField';

function ControlledField({onBlur}: {onBlur?(): void}): ReactElement {
  const [value, setValue] = useState('');
  return <PostcodeField label="Postcode" value={value} onChangeText={setValue} onBlur={onBlur} />;
}

describe('PostcodeField', () => {
  it.each([
    ['m11aa', 'M1 1AA'],
    ['b338th', 'B33 8TH'],
    ['ls61ab', 'LS6 1AB'],
    ['w1a0ax', 'W1A 0AX'],
    ['cf101aa', 'CF10 1AA'],
    ['sw1a1aa', 'SW1A 1AA'],
    ['ls6 1', 'LS6 1'],
    ['ls6 1abc', 'LS6 1AB'],
  ])('masks the typed text %j as %j', async (text, postcode) => {
    render(<ControlledField />);

    await userEvent.type(screen.getByLabelText('Postcode'), text);

    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue(postcode);
  });

  it('masks pasted text', () => {
    render(<ControlledField />);

    fireEvent.changeText(screen.getByLabelText('Postcode'), ' l s6-1ab ');

    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('LS6 1AB');
  });

  it('does not ask for validation while a valid postcode is being typed', async () => {
    const onBlur = jest.fn();
    render(<ControlledField onBlur={onBlur} />);

    await userEvent.type(screen.getByLabelText('Postcode'), 'sw1a1aa', {skipBlur: true});

    expect(onBlur).not.toHaveBeenCalled();
  });
});
