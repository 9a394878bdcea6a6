import ts from 'typescript';
import { describeNode, findImportSource, findNodes, parseSourceFiles } from './source-files';

const WORKLET_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)$/;
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

function canRunOnUiThread({ expression }) {
  const callee = expression.getText();
  return /^Math\.|\.[gs]et$/.test(callee) || WORKLET_PACKAGES.includes(findImportSource(expression, callee));
}

// On a phone, a worklet throws when it calls a plain function. The browser preview has no UI thread and cannot detect
// it.
it('calls no plain JavaScript function from a worklet', () => {
  const workletCalls = parseSourceFiles()
    .flatMap((file) => findNodes(file, ts.isCallExpression))
    .filter(({ expression }) => ts.isIdentifier(expression) && WORKLET_HOOK_PATTERN.test(expression.text))
    .flatMap((hookCall) => hookCall.arguments.flatMap((worklet) => findNodes(worklet, ts.isCallExpression)));

  expect(workletCalls).not.toHaveLength(0);
  expect(workletCalls.filter((call) => !canRunOnUiThread(call)).map(describeNode)).toEqual([]);
});
