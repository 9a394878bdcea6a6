import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

export const APP_DIRECTORY = path.join(__dirname, '../..');

const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'src');

export function parseSourceFiles() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => {
      const text = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      return ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
    });
}

/** Returns `root` and those of its descendants that satisfy `isMatch`. */
export function findNodes(root, isMatch) {
  const nodes = isMatch(root) ? [root] : [];
  root.forEachChild((child) => void nodes.push(...findNodes(child, isMatch)));
  return nodes;
}

/** Returns the module from which the file of `node` imports `localName`, or undefined. */
export function findImportSource(node, localName) {
  return node
    .getSourceFile()
    .statements.filter(ts.isImportDeclaration)
    .find((declaration) => findNodes(declaration, ts.isIdentifier).some(({ text }) => text === localName))
    ?.moduleSpecifier.text;
}

export function describeNode(node) {
  return `${node.getSourceFile().fileName}: ${node.getText()}`;
}
