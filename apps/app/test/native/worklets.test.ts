import ts from 'typescript';
import { describeNode, findImportSource, findNodes, parseSourceFiles } from './source-files';

const WORKLET_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)$/;

function canRunOnUiThread({ expression }) {
  const callee = expression.getText();
  return (
    /^Math\.|\.[gs]et$/.test(callee) || findImportSource(expression, callee) === 'react-native-reanimated'
  );
}

// A browser has one thread, so such a call throws only on a phone.
it('calls no plain JavaScript function from a worklet', () => {
  const workletCalls = parseSourceFiles()
    .flatMap((file) => findNodes(file, ts.isCallExpression))
    .filter(({ expression }) => ts.isIdentifier(expression) && WORKLET_HOOK_PATTERN.test(expression.text))
    .flatMap((hookCall) => hookCall.arguments.flatMap((worklet) => findNodes(worklet, ts.isCallExpression)));

  expect(workletCalls).not.toHaveLength(0);
  expect(workletCalls.filter((call) => !canRunOnUiThread(call)).map(describeNode)).toEqual([]);
});
