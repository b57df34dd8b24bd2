import type {ReactElement} from 'react';
import {useMaskedInputProps, type MaskArray} from 'react-native-mask-input';
import type {NumberFieldProps} from '../../components/fields/NumberFields';
import {TextField} from '../../components/fields/TextField';

const CHARACTER = /[A-Za-z0-9]/;
const INWARD_CODE_LENGTH = 3;
const MAX_OUTWARD_CODE_LENGTH = 4;
/** The outward code of text whose inward code has begun: a digit, then a letter. */
const OUTWARD_CODE = /^[A-Z]{1,2}\d[A-Z\d]?(?=\d[A-Z])/;
const PARTIAL_POSTCODE = /^([A-Z]{1,2}(\d[A-Z\d]?( ?(\d[A-Z]{0,2})?)?)?)?$/;

/** The outward code has 2 to 4 characters. The space follows it once the text shows where it ends. */
function getPostcodeMask(text = ''): MaskArray {
  const compactText = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  const typedOutwardCode = /^[A-Z]{1,2}\d[A-Z\d]?(?= )/i.exec(text)?.[0];
  const outwardCode = OUTWARD_CODE.exec(compactText)?.[0] ?? typedOutwardCode;
  const repeatCharacter = (length: number): MaskArray => Array.from({length}, () => CHARACTER);
  return [
    ...repeatCharacter(outwardCode?.length ?? MAX_OUTWARD_CODE_LENGTH),
    ' ',
    ...repeatCharacter(INWARD_CODE_LENGTH),
  ];
}

export function PostcodeField({
  value,
  onChangeText,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const maskedProps = useMaskedInputProps({
    value,
    mask: getPostcodeMask,
    onChangeText: maskedText => {
      const postcode = maskedText.toUpperCase();
      onChangeText(postcode);
      // Text that no further typing can complete is reported without waiting for the blur.
      if (!PARTIAL_POSTCODE.test(postcode)) {
        fieldProps.onBlur?.();
      }
    },
  });
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="characters"
      autoComplete="off"
      value={maskedProps.value}
      onChangeText={maskedProps.onChangeText}
    />
  );
}
