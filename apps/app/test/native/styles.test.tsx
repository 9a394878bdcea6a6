import { fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { cssInterop } from 'nativewind';
import { Pressable, Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import ts from 'typescript';
import { SelectRow } from '@/components/ui/SelectRow';
import { COLORS } from '@/constants/theme';
import { describeNode, findImportSource, findNodes, parseSourceFiles } from './source-files';

const sourceFiles = parseSourceFiles();
const attributes = sourceFiles.flatMap((file) => findNodes(file, ts.isJsxAttribute));
const classAttributes = attributes.filter(({ name }) => /[cC]lassName$/.test(name.getText()));
const classConstants = sourceFiles
  .flatMap((file) => findNodes(file, ts.isVariableDeclaration))
  .filter(({ name }) => /class(es|_?names?)?$/i.test(name.getText()));

function isClassList(node) {
  const { parent } = node;
  const isCompared = ts.isBinaryExpression(parent) && parent.operatorToken.getText().includes('==');
  return ts.isStringLiteralLike(node) && !isCompared && !ts.isLiteralTypeNode(parent) && parent.name !== node;
}

const classNames = [
  ...new Set(
    [...classAttributes, ...classConstants]
      .flatMap((node) => findNodes(node, isClassList))
      .flatMap(({ text }) => text.match(/\S+/g) ?? []),
  ),
];

function compileStyles(platform) {
  const env = { ...process.env, NATIVEWIND_OS: platform };
  return JSON.parse(execFileSync(process.execPath, [require.resolve('./compile-styles')], { env }));
}

function getTagName(attribute) {
  return attribute.parent.parent.tagName.getText();
}

it('finds classes in attributes and in constants', () => {
  expect(classNames).toEqual(expect.arrayContaining(['flex-1', 'font-display']));
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  let rules;

  beforeAll(() => {
    ({ rules } = compileStyles(platform));
  });

  it('compiles every class to a native style', () => {
    const isCompiled = (rule) => rule?.n?.some(({ d }) => d?.length > 0) && !rule.warnings?.length;
    expect(classNames.filter((name) => !isCompiled(rules[name]))).toEqual([]);
  });

  it.each([
    ['font-sans', 'Inter'],
    ['font-mono', 'JetBrains Mono'],
    ['font-display', 'Fraunces'],
  ])('resolves %s to the embedded family %s', (className, fontFamily) => {
    expect(rules[className].n[0].d).toEqual([[{ fontFamily }]]);
  });

  // NativeWind wraps a component that has one of these, so adding the class later would remount it.
  it('has no class that sets a variable, an animation or a container', () => {
    const needsWrapper = (rule) => rule?.variables || rule?.animation || rule?.container;
    expect(classNames.filter((name) => needsWrapper(rules[name]))).toEqual([]);
  });
});

describe('a component built by React Compiler', () => {
  // Under jest, NativeWind registers no component by itself.
  beforeAll(() => {
    StyleSheet.registerCompiled(compileStyles('ios'));
    for (const component of [Pressable, NativeText]) cssInterop(component, { className: 'style' });
  });

  beforeEach(() => void render(<SelectRow label="Label" value="Value" onPress={() => {}} />));

  it('merges its classes with its inline style', () => {
    expect(screen.getByText('Value')).toHaveStyle({
      fontFamily: 'Inter',
      fontSize: 13,
      color: COLORS.textPrimary,
    });
  });

  it('applies its active: class while pressed', () => {
    fireEvent(screen.getByRole('button'), 'pressIn');
    expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.6);
  });
});

it('passes className to no third-party component, which would ignore it', () => {
  const ignoredAttributes = classAttributes.filter((attribute) => {
    const source = findImportSource(attribute, getTagName(attribute).split('.')[0]);
    return source !== undefined && !/^(\.|@\/|react-native$)/.test(source);
  });
  expect(ignoredAttributes.map(describeNode)).toEqual([]);
});

it('passes no function as a style, which NativeWind would drop', () => {
  const functionStyles = attributes.filter(
    ({ name, initializer }) => name.getText() === 'style' && ts.isFunctionLike(initializer.expression),
  );
  expect(functionStyles.map(describeNode)).toEqual([]);
});

it('gives no View a pseudo-class, which would turn it into a Pressable', () => {
  const upgradedAttributes = classAttributes.filter(
    (attribute) => getTagName(attribute) === 'View' && /\b(active|focus|hover):/.test(attribute.getText()),
  );
  expect(upgradedAttributes.map(describeNode)).toEqual([]);
});
