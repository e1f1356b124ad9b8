// Every `<language>/<area>.json`. Metro evaluates a file only when it is first requested.
export default require.context(".", true, /^\.\/[a-z]+\/\w+\.json$/);
