import i18n from "@/i18n";
import { FALLBACK_LANGUAGE, LANGUAGES } from "@/i18n/languages";

import { readSourceFiles } from "../support/sourceFiles";
import stringFiles from "../support/stringFiles";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value, key) {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenStrings(child, `${key}.${name}`));
}

function readStrings(language) {
  return new Map(
    stringFiles.keys().flatMap((filePath) => {
      const [, fileLanguage, area] = filePath.match(/^\.\/(\w+)\/(\w+)\.json$/);
      return fileLanguage === language ? flattenStrings(stringFiles(filePath), area) : [];
    }),
  );
}

/** A singular form may spell out its number, so `count` is optional there. */
function getPlaceholders(key, text) {
  const names = [...text.matchAll(/\{\{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== "count" || !key.endsWith("_one")).sort();
}

const fallbackStrings = readStrings(FALLBACK_LANGUAGE);
const definedKeys = [
  ...new Set([...fallbackStrings.keys()].map((key) => key.replace(PLURAL_SUFFIX, ""))),
];
const sourceText = readSourceFiles()
  .map(({ text }) => text)
  .join("\n");
const findInSource = (pattern) => [
  ...new Set([...sourceText.matchAll(pattern)].map(([, match]) => match)),
];

const areas = [...new Set(definedKeys.map((key) => key.split(".")[0]))].join("|");
const literalKeys = findInSource(new RegExp(`"((?:${areas})\\.[\\w.]+)"`, "g"));
const templatePrefixes = findInSource(new RegExp(`\`((?:${areas})\\.[\\w.]*)\\$\\{`, "g"));

test("every key that the code uses is defined", () => {
  const usedKeys = new Set([...literalKeys, ...findInSource(/\bt\(\s*"([^"]+)"/g)]);
  const missingKeys = [...usedKeys].filter((key) => !definedKeys.includes(key));
  const emptyPrefixes = templatePrefixes.filter(
    (prefix) => !definedKeys.some((key) => key.startsWith(prefix)),
  );

  expect([...missingKeys, ...emptyPrefixes]).toEqual([]);
});

test("every defined key is used", () => {
  const unusedKeys = definedKeys.filter(
    (key) =>
      !literalKeys.includes(key) && !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

test("every directory of strings is offered as a language", () => {
  const directories = new Set(stringFiles.keys().map((filePath) => filePath.split("/")[1]));

  expect(new Set(LANGUAGES.map(({ code }) => code))).toEqual(directories);
});

test("Hindi counts zero as singular, unlike English", async () => {
  await i18n.loadLanguages("hi");
  const getKey = (lng) =>
    i18n.t("common.dayCount", { lng, count: 0, returnDetails: true }).exactUsedKey;

  expect([getKey("hi"), getKey("en")]).toEqual(["common.dayCount_one", "common.dayCount_other"]);
});

describe.each(LANGUAGES)("$englishName", ({ code }) => {
  const strings = readStrings(code);

  test("has exactly the English keys, none of them blank", () => {
    expect({
      missingKeys: [...fallbackStrings.keys()].filter((key) => !strings.get(key)?.trim()),
      extraKeys: [...strings.keys()].filter((key) => !fallbackStrings.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test("keeps the placeholders of each English string", () => {
    const mismatches = [...strings].filter(
      ([key, text]) =>
        fallbackStrings.has(key) &&
        getPlaceholders(key, text).join() !== getPlaceholders(key, fallbackStrings.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test("has every plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const missingKeys = [...strings.keys()]
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      )
      .filter((key) => !strings.has(key));

    expect(missingKeys).toEqual([]);
  });
});
