import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import '@/i18n/i18n';
import { NumberField } from './NumberField';

jest.useFakeTimers();

function Form({ isDecimal }) {
  const { control } = useForm({ defaultValues: { value: '' } });
  return <NumberField control={control} name="value" label="Value" max={9999} isDecimal={isDecimal} />;
}

it.each([
  [true, '5,6', '5.6'],
  [false, '1,200', '1,200'],
])('with isDecimal %p, shows the keys %s as %s', async (isDecimal, keys, expected) => {
  render(<Form isDecimal={isDecimal} />);
  await userEvent.type(screen.getByLabelText('Value'), keys);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(expected);
});
