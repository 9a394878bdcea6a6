import { act, renderHook } from '@testing-library/react-native';
import { useHallTableInput } from './use-hall-table-input';

jest.mock('@/hooks/models/use-models', () => ({ useModels: () => [] }));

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

function pastePages(...pages) {
  const { result } = renderHook(useHallTableInput);
  for (const page of pages) act(() => void result.current.addPage(`台番,機種,G数,差枚\n${page}`));
  return result;
}

it("takes a repeated unit's figures from the later page", () => {
  const result = pastePages('101,ジャグラー,5000,300', '101,ジャグラー,7000,-900');
  expect(result.current.table.rows).toMatchObject([{ unit: 101, games: 7000, diff: -900 }]);
});

it('clears the earlier pages with the text', () => {
  const result = pastePages('101,ジャグラー,5000,300', '201,ハナハナ,7000,-900');
  act(() => result.current.clearPages());
  expect(result.current.table.rows).toEqual([]);
});
