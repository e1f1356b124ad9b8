const CC_BY = { label: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" };
const GEONAMES = { label: "GeoNames", url: "https://www.geonames.org/" };

/** The providers prescribe the wording of each `attribution`, so it is not translated. */
export const CREDITS = [
  {
    subject: "pinCodes",
    icon: "mail",
    tone: "orange",
    attribution:
      "Department of Posts, Ministry of Communications, Government of India, 2025, All India Pincode Directory, Open Government Data Platform India, 03/10/2025. Published under the Government Open Data License – India. Modified. Place data from GeoNames, CC BY 4.0. Modified. Made with Natural Earth.",
    links: [
      {
        label: "data.gov.in",
        url: "https://www.data.gov.in/resource/all-india-pincode-directory-till-last-month",
      },
      { label: "GODL-India", url: "https://www.data.gov.in/Godl" },
      GEONAMES,
      CC_BY,
    ],
  },
  {
    subject: "map",
    icon: "map",
    tone: "blue",
    attribution:
      "© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth. Modified. The map's water layer is offered under the ODbL.",
    links: [
      { label: "OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
      { label: "ODbL", url: "https://opendatacommons.org/licenses/odbl/1-0/" },
      GEONAMES,
      CC_BY,
    ],
  },
  {
    subject: "wages",
    icon: "cash",
    tone: "green",
    attribution:
      "The central government's Area C construction rates from 1 October 2026, as compiled by msmetools.com (CC BY 4.0).",
    links: [{ label: "msmetools.com", url: "https://msmetools.com/" }, CC_BY],
  },
  {
    subject: "artwork",
    icon: "color-palette",
    tone: "violet",
    attribution:
      "Ionicons (MIT License). The Noto Sans fonts on receipts, © Google Inc. and Google LLC (SIL Open Font License 1.1).",
    links: [
      { label: "Ionicons", url: "https://ionic.io/ionicons" },
      { label: "Noto", url: "https://fonts.google.com/noto" },
      { label: "OFL 1.1", url: "https://openfontlicense.org/" },
    ],
  },
];
