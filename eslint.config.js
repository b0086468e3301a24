import expo from "eslint-config-expo/flat.js";
import boundaries from "eslint-plugin-boundaries";
import i18next from "eslint-plugin-i18next";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const SOURCE = ["packages/*/src/**/*.ts", "apps/*/src/**/*.{ts,tsx}", "apps/mobile/app/**/*.tsx"];

/** Each engine folder may import only those that it lists. */
const ENGINE_IMPORTS = {
  slices: [],
  cards: [],
  evaluator: ["cards"],
  betting: ["cards", "evaluator"],
  equity: ["slices", "cards", "evaluator"],
  icm: ["slices", "betting"],
  solver: ["slices", "cards", "evaluator", "betting", "equity", "icm"],
  opponents: ["slices", "cards", "evaluator", "betting", "equity", "icm", "solver"],
  tournament: ["slices", "cards", "evaluator", "betting", "equity", "icm", "solver", "opponents"],
  scenarios: ["slices", "cards", "betting", "icm", "solver", "opponents", "tournament"],
  coach: [
    "slices",
    "cards",
    "evaluator",
    "betting",
    "equity",
    "icm",
    "solver",
    "opponents",
    "tournament",
    "scenarios"
  ]
};

/** The app's layers, lowest first. A layer may import its own and those before it. */
const APP_LAYERS = [
  ["theme", "i18n", "utilities"],
  ["api", "storage", "services"],
  ["providers", "hooks"],
  ["layout", "components"],
  ["screens"]
];

const forbidTypes = (from, to) => ({
  from: { element: { types: { anyOf: from } } },
  disallow: { to: { element: { types: { anyOf: to } } } }
});
const forbidImports = (files, patterns, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ ...patterns, message }] }] }
});

const engineFolders = Object.keys(ENGINE_IMPORTS);
const policies = [
  ...engineFolders.flatMap((folder) => {
    const closed = engineFolders.filter(
      (other) => other !== folder && !ENGINE_IMPORTS[folder].includes(other)
    );
    return closed.length > 0 ? [forbidTypes([folder], closed)] : [];
  }),
  ...APP_LAYERS.slice(0, -1).map((layer, index) => forbidTypes(layer, APP_LAYERS.slice(index + 1).flat())),
  forbidTypes(["schemas"], ["rules"]),
  forbidTypes(["api-lib"], ["api-http", "api-module"])
];

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "**/generated/", "**/*.generated.*", ".data/"] },
  { files: ["apps/mobile/**"], extends: [expo], rules: { "import/no-unresolved": "off" } },
  {
    files: ["**/*.{ts,tsx,js,mjs}"],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }]
    }
  },
  {
    // tsc checks all of these, and they would parse every dependency a second time.
    files: ["apps/mobile/**"],
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    // Metro finds assets, and Jest its mocks, only through require.
    files: ["apps/mobile/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" }
  },
  {
    files: SOURCE,
    plugins: { boundaries },
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
      "boundaries/elements": [
        ...engineFolders.map((type) => ({ type, pattern: `packages/engine/src/${type}` })),
        ...["schemas", "rules"].map((type) => ({ type, pattern: `packages/shared/src/${type}` })),
        ...APP_LAYERS.flat().map((type) => ({ type, pattern: `apps/mobile/src/${type}` })),
        { type: "api-lib", pattern: "apps/api/src/lib" },
        { type: "api-http", pattern: "apps/api/src/http" },
        { type: "api-module", pattern: "apps/api/src/modules/*" }
      ]
    },
    rules: {
      "boundaries/dependencies": ["error", { default: "allow", policies }],
      "@typescript-eslint/explicit-module-boundary-types": "error"
    }
  },
  forbidImports(["packages/engine/src/**"], { regex: "^[^.]" }, "The engine is pure and imports no package."),
  forbidImports(
    ["packages/shared/src/**"],
    { regex: "^(node:|react|expo|fastify|@fastify|@prisma|@trainer/(api|mobile))" },
    "Shared code runs on both the phone and the server."
  ),
  forbidImports(
    ["apps/api/src/modules/**/*UseCases.ts"],
    { regex: "^(fastify|@fastify|@prisma)|/generated/" },
    "A use case takes its dependencies; HTTP belongs in the routes and SQL in the repository."
  ),
  forbidImports(
    ["apps/mobile/{app,src}/**"],
    { regex: "^(node:|@trainer/api)" },
    "The app reaches the server only over HTTP."
  ),
  {
    files: ["packages/engine/src/**"],
    rules: {
      "no-restricted-globals": ["error", "Date"],
      "no-restricted-properties": ["error", { object: "Math", property: "random" }]
    }
  },
  {
    files: ["apps/mobile/{app,src}/**/*.tsx"],
    plugins: { i18next },
    rules: {
      // A component's props are its contract; what it returns is always an element.
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "label",
              "title",
              "subtitle",
              "hint",
              "detail",
              "message",
              "error",
              "placeholder",
              ".*Label",
              ".*Hint",
              "aria-label"
            ]
          },
          callees: { exclude: [".*"] }
        }
      ]
    }
  }
);
