const fs = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

const featureNames = fs.readdirSync(path.join(__dirname, "src/features"));
const SHARED_DIRECTORIES = [
  "api",
  "assets",
  "components",
  "hooks",
  "i18n",
  "redux",
  "services",
  "utils",
];

const importZones = [
  {
    target: ["./src", "./index.js"],
    from: ["./dev", "./test"],
    message: "An entry point hands fakes in; the app never imports them.",
  },
  {
    target: SHARED_DIRECTORIES.map((name) => `./src/${name}`),
    from: ["./src/features", "./src/app"],
    message: "Shared code must not depend on a feature or a route.",
  },
  {
    target: ["./src/app", "./src/components", "./src/features/*/components/**"],
    from: "./src/api/client.js",
    message: "A screen calls a hook, which calls its feature's API object.",
  },
  ...featureNames.map((name) => ({
    target: featureNames
      .filter((other) => other !== name)
      .map((other) => `./src/features/${other}`)
      .concat("./src/app"),
    from: `./src/features/${name}`,
    except: ["./index.js"],
    message: `Import "@/features/${name}" through its index.js.`,
  })),
];

const TEXT_PROPS =
  "/^(label|title|subtitle|message|placeholder|hint|accessibilityLabel|accessibilityHint)$/";

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "test-results", "src/api/schema.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { args: "none", ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      // axios, dayjs and i18next document their methods on the default export.
      "import/no-named-as-default-member": "off",
      // These parse every imported package, which triples the run time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
    },
  },
  {
    files: ["src/**/*.js"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Put it in dev/." }],
      "no-restricted-imports": [
        "error",
        { name: "@expo/vector-icons", message: 'Import "@expo/vector-icons/Ionicons".' },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "Browser stand-ins belong in dev/.",
        },
        {
          selector: `JSXText[value=/[A-Za-z]{2}/], JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]{2}/]`,
          message: "Text that users see comes from t().",
        },
      ],
    },
  },
  { files: ["test/**/*.js"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["*.config.js", "dev/*.config.js", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright's fixture callback is named `use`, like the React hook.
    files: ["test/e2e/**/*.js"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
