// Rules against code that works in a browser but not on a phone.
import ts from 'typescript';

const TEXT_ELEMENTS = ['Text', 'NativeText'];

const isFragment = (node) => node.type === 'JSXFragment' || node.openingElement?.name.name === 'Fragment';

/** Whether the nearest element around `node`, fragments aside, is one that shows text. */
function isInText({ parent }) {
  if (!parent || parent.type === 'JSXAttribute') return false;
  return parent.type === 'JSXElement' && !isFragment(parent)
    ? TEXT_ELEMENTS.includes(parent.openingElement.name.name)
    : isInText(parent);
}

/** Told by a member of its union, since narrowing loses the name. */
const isReactNode = (type) =>
  !!type?.isUnion() && type.types.some(({ symbol }) => symbol?.name === 'Iterable');

function canBeText(type, checker) {
  // A ReactNode that is handed on was checked where it was written.
  if (isReactNode(type)) return false;
  if (type.isUnion()) return type.types.some((member) => canBeText(member, checker));
  if (checker.isArrayType(type)) return canBeText(checker.getTypeArguments(type)[0], checker);
  // React skips the empty string, so `name && <Row />` is safe. `count && <Row />` is not.
  return type.value !== '' && !!(type.flags & (ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike));
}

const noRawText = {
  meta: { messages: { raw: 'Text outside <Text> is an error on a phone, even a single space or a 0.' } },
  create(context) {
    const { program, getTypeAtLocation, esTreeNodeToTSNodeMap } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    const report = (node) => isInText(node) || context.report({ node, messageId: 'raw' });
    const check = (node) => canBeText(getTypeAtLocation(node), checker) && report(node);
    const expectsChildren = (node) => isReactNode(checker.getContextualType(esTreeNodeToTSNodeMap.get(node)));
    return {
      // JSX drops only blank space that includes a line break.
      JSXText: (node) => /^[ \t]*\r?\n[ \t\r\n]*$/.test(node.raw) || report(node),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > :not(JSXEmptyExpression)': check,
      // Props such as `footer` become children of a View.
      'JSXAttribute > Literal': (node) => expectsChildren(node) && report(node),
      'JSXAttribute > JSXExpressionContainer > *': (node) => expectsChildren(node) && check(node),
    };
  },
};

export const phoneRules = [
  {
    files: ['app/App.tsx', 'app/src/**/*.tsx'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { phone: { rules: { 'no-raw-text': noRawText } } },
    rules: { 'phone/no-raw-text': 'error' },
  },
  {
    files: ['app/App.tsx', 'app/src/**'],
    ignores: ['app/src/components/ui/Modal.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use ui/Modal. This one turns an iPhone to portrait.',
        },
      ],
    },
  },
];
