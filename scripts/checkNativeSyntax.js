// Parses the given files, or every tracked Swift and Kotlin file. It checks syntax, not types.
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const LANGUAGE_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

function listTrackedFiles() {
  const patterns = Object.keys(LANGUAGE_BY_EXTENSION).map((extension) => `*${extension}`);
  return execFileSync('git', ['ls-files', '-z', ...patterns], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  })
    .split('\0')
    .filter(Boolean)
    .map((filePath) => path.join(PROJECT_ROOT, filePath));
}

// tree-sitter represents a missing token as a zero-width leaf instead of an ERROR node.
function findInvalidNodes(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findInvalidNodes);
}

function listSyntaxErrors(filePath) {
  const language = LANGUAGE_BY_EXTENSION[path.extname(filePath)];
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  return findInvalidNodes(root).map((node) => {
    const { line, column } = node.range().start;
    const description = node.kind() === 'ERROR' ? 'syntax error' : `missing ${node.kind()}`;
    return `${path.relative('.', filePath)}:${line + 1}:${column + 1}: ${description}`;
  });
}

registerDynamicLanguage({ kotlin, swift });
const filePaths = process.argv.length > 2 ? process.argv.slice(2) : listTrackedFiles();
const errors = filePaths.flatMap(listSyntaxErrors);
for (const error of errors) console.error(error);
console.log(`Parsed ${filePaths.length} Swift and Kotlin files: ${errors.length} syntax errors`);
process.exitCode = filePaths.length > 0 && errors.length === 0 ? 0 : 1;
