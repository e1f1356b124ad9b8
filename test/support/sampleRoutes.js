import openApi from "../../server/openapi.json";

export const RECORD_ID = "00000000-0000-4000-8000-0000000000aa";

const STRINGS_BY_FORMAT = {
  uuid: RECORD_ID,
  date: "2027-03-01",
  "date-time": "2027-03-01T04:00:00Z",
};
const VALUES_BY_FIELD = { nextCursor: null, lat: 18.52, lng: 73.86, pinCode: "411001" };

/** Returns a value of the JSON `schema`, with every optional field set and one item a list. */
function buildSample(schema) {
  if (schema.$ref) return buildSample(openApi.components.schemas[schema.$ref.split("/").at(-1)]);
  if (schema.anyOf) return buildSample(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  if (schema.type === "array") return [buildSample(schema.items)];
  if (schema.type === "string") return STRINGS_BY_FORMAT[schema.format] ?? "Sample";
  if (schema.type === "boolean") return true;
  if (schema.type !== "object") return 1;
  return Object.fromEntries(
    Object.entries(schema.properties ?? {}).map(([name, property]) => [
      name,
      name in VALUES_BY_FIELD ? VALUES_BY_FIELD[name] : buildSample(property),
    ]),
  );
}

/** Returns `mockApi` routes that answer every JSON GET of the API, for the id `RECORD_ID`. */
export function buildSampleRoutes() {
  return Object.fromEntries(
    Object.entries(openApi.paths).flatMap(([path, { get }]) => {
      const schema = get?.responses[200]?.content?.["application/json"]?.schema;
      const url = path
        .replace(/^\/pin-codes\/\{\w+\}/, `/pin-codes/${VALUES_BY_FIELD.pinCode}`)
        .replace(/\{\w+\}/g, RECORD_ID);
      return schema ? [[`GET ${url}`, buildSample(schema)]] : [];
    }),
  );
}
