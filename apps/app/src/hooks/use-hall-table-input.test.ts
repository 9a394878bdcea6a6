import { act, renderHook } from '@testing-library/react-native';
import { useHallTableInput } from './use-hall-table-input';

jest.mock('./use-models', () => ({ useModels: () => [] }));

it("does not give a second page the first page's model name", () => {
  const { result } = renderHook(useHallTableInput);
  act(() => result.current.changeText('台番,G数,差枚\n101,5000,300'));
  act(() => result.current.changeModelName('マイジャグラーV'));
  act(() => void result.current.addPage('台番,G数,差枚\n201,4000,-500'));
  expect(result.current.table.rows).toMatchObject([
    { unit: 101, modelName: 'マイジャグラーV' },
    { unit: 201, modelName: '' },
  ]);
});
