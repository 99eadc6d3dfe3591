function forbid(name, from, to) {
  return { name, severity: "error", from, to };
}

module.exports = {
  forbidden: [
    forbid(
      "rules-stand-alone",
      { path: "^packages/rules/" },
      { path: "^(packages/(?!rules/)|apps/|dev/)" },
    ),
    forbid("rules-do-no-io", { path: "^packages/rules/" }, { dependencyTypes: ["core"] }),
    forbid("packages-know-no-app", { path: "^packages/" }, { path: "^(apps|dev)/" }),
    forbid("apps-know-no-stand-in", { path: "^apps/" }, { path: "^(dev|test|bench)/" }),
    forbid("apps-stay-apart", { path: "^apps/([^/]+)/" }, { path: "^apps/", pathNot: "^apps/$1/" }),
    forbid(
      "only-entries-import-adapters",
      { path: "^apps/phone/src/(?!native/)" },
      { path: "^apps/phone/src/native/" },
    ),
    forbid(
      "features-know-no-workflow",
      { path: "^apps/[^/]+/src/features/" },
      { path: "^apps/[^/]+/src/(app|areas|workflows)/" },
    ),
    forbid(
      "shared-folders-know-no-feature",
      { path: "^apps/[^/]+/src/(?!app/|areas/|workflows/|features/)[^/]+/" },
      { path: "^apps/[^/]+/src/(app|areas|workflows|features)/" },
    ),
    {
      ...forbid(
        "features-form-no-cycle",
        { path: "^apps/[^/]+/src/features/[^/]+$" },
        { path: "^apps/[^/]+/src/features/[^/]+$", circular: true },
      ),
      scope: "folder",
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "node_modules|\\.test\\.tsx?$|/testing/|^dev/data/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
