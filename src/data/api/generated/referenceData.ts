// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const referenceData = {
  "countries": {
    "AD": {
      "name": "Andorra",
      "currency": "EUR"
    },
    "AE": {
      "name": "United Arab Emirates",
      "currency": "USD"
    },
    "AF": {
      "name": "Afghanistan",
      "currency": "USD"
    },
    "AG": {
      "name": "Antigua & Barbuda",
      "currency": "USD"
    },
    "AI": {
      "name": "Anguilla",
      "currency": "USD"
    },
    "AL": {
      "name": "Albania",
      "currency": "USD"
    },
    "AM": {
      "name": "Armenia",
      "currency": "USD"
    },
    "AO": {
      "name": "Angola",
      "currency": "USD"
    },
    "AQ": {
      "name": "Antarctica",
      "currency": "USD"
    },
    "AR": {
      "name": "Argentina",
      "currency": "USD"
    },
    "AS": {
      "name": "American Samoa",
      "currency": "USD"
    },
    "AT": {
      "name": "Austria",
      "currency": "EUR"
    },
    "AU": {
      "name": "Australia",
      "currency": "AUD"
    },
    "AW": {
      "name": "Aruba",
      "currency": "USD"
    },
    "AX": {
      "name": "Åland Islands",
      "currency": "EUR"
    },
    "AZ": {
      "name": "Azerbaijan",
      "currency": "USD"
    },
    "BA": {
      "name": "Bosnia & Herzegovina",
      "currency": "USD"
    },
    "BB": {
      "name": "Barbados",
      "currency": "USD"
    },
    "BD": {
      "name": "Bangladesh",
      "currency": "USD"
    },
    "BE": {
      "name": "Belgium",
      "currency": "EUR"
    },
    "BF": {
      "name": "Burkina Faso",
      "currency": "USD"
    },
    "BG": {
      "name": "Bulgaria",
      "currency": "EUR"
    },
    "BH": {
      "name": "Bahrain",
      "currency": "USD"
    },
    "BI": {
      "name": "Burundi",
      "currency": "USD"
    },
    "BJ": {
      "name": "Benin",
      "currency": "USD"
    },
    "BL": {
      "name": "St. Barthélemy",
      "currency": "EUR"
    },
    "BM": {
      "name": "Bermuda",
      "currency": "USD"
    },
    "BN": {
      "name": "Brunei",
      "currency": "USD"
    },
    "BO": {
      "name": "Bolivia",
      "currency": "USD"
    },
    "BQ": {
      "name": "Caribbean Netherlands",
      "currency": "USD"
    },
    "BR": {
      "name": "Brazil",
      "currency": "USD"
    },
    "BS": {
      "name": "Bahamas",
      "currency": "USD"
    },
    "BT": {
      "name": "Bhutan",
      "currency": "USD"
    },
    "BV": {
      "name": "Bouvet Island",
      "currency": "NOK"
    },
    "BW": {
      "name": "Botswana",
      "currency": "USD"
    },
    "BY": {
      "name": "Belarus",
      "currency": "USD"
    },
    "BZ": {
      "name": "Belize",
      "currency": "USD"
    },
    "CA": {
      "name": "Canada",
      "currency": "CAD"
    },
    "CC": {
      "name": "Cocos (Keeling) Islands",
      "currency": "AUD"
    },
    "CD": {
      "name": "Congo - Kinshasa",
      "currency": "USD"
    },
    "CF": {
      "name": "Central African Republic",
      "currency": "USD"
    },
    "CG": {
      "name": "Congo - Brazzaville",
      "currency": "USD"
    },
    "CH": {
      "name": "Switzerland",
      "currency": "CHF"
    },
    "CI": {
      "name": "Côte d’Ivoire",
      "currency": "USD"
    },
    "CK": {
      "name": "Cook Islands",
      "currency": "NZD"
    },
    "CL": {
      "name": "Chile",
      "currency": "USD"
    },
    "CM": {
      "name": "Cameroon",
      "currency": "USD"
    },
    "CN": {
      "name": "China",
      "currency": "USD"
    },
    "CO": {
      "name": "Colombia",
      "currency": "USD"
    },
    "CR": {
      "name": "Costa Rica",
      "currency": "USD"
    },
    "CU": {
      "name": "Cuba",
      "currency": "USD"
    },
    "CV": {
      "name": "Cape Verde",
      "currency": "USD"
    },
    "CW": {
      "name": "Curaçao",
      "currency": "USD"
    },
    "CX": {
      "name": "Christmas Island",
      "currency": "AUD"
    },
    "CY": {
      "name": "Cyprus",
      "currency": "EUR"
    },
    "CZ": {
      "name": "Czechia",
      "currency": "CZK"
    },
    "DE": {
      "name": "Germany",
      "currency": "EUR"
    },
    "DJ": {
      "name": "Djibouti",
      "currency": "USD"
    },
    "DK": {
      "name": "Denmark",
      "currency": "DKK"
    },
    "DM": {
      "name": "Dominica",
      "currency": "USD"
    },
    "DO": {
      "name": "Dominican Republic",
      "currency": "USD"
    },
    "DZ": {
      "name": "Algeria",
      "currency": "USD"
    },
    "EC": {
      "name": "Ecuador",
      "currency": "USD"
    },
    "EE": {
      "name": "Estonia",
      "currency": "EUR"
    },
    "EG": {
      "name": "Egypt",
      "currency": "USD"
    },
    "EH": {
      "name": "Western Sahara",
      "currency": "USD"
    },
    "ER": {
      "name": "Eritrea",
      "currency": "USD"
    },
    "ES": {
      "name": "Spain",
      "currency": "EUR"
    },
    "ET": {
      "name": "Ethiopia",
      "currency": "USD"
    },
    "FI": {
      "name": "Finland",
      "currency": "EUR"
    },
    "FJ": {
      "name": "Fiji",
      "currency": "USD"
    },
    "FK": {
      "name": "Falkland Islands",
      "currency": "USD"
    },
    "FM": {
      "name": "Micronesia",
      "currency": "USD"
    },
    "FO": {
      "name": "Faroe Islands",
      "currency": "DKK"
    },
    "FR": {
      "name": "France",
      "currency": "EUR"
    },
    "GA": {
      "name": "Gabon",
      "currency": "USD"
    },
    "GB": {
      "name": "United Kingdom",
      "currency": "GBP"
    },
    "GD": {
      "name": "Grenada",
      "currency": "USD"
    },
    "GE": {
      "name": "Georgia",
      "currency": "USD"
    },
    "GF": {
      "name": "French Guiana",
      "currency": "EUR"
    },
    "GG": {
      "name": "Guernsey",
      "currency": "GBP"
    },
    "GH": {
      "name": "Ghana",
      "currency": "USD"
    },
    "GI": {
      "name": "Gibraltar",
      "currency": "USD"
    },
    "GL": {
      "name": "Greenland",
      "currency": "DKK"
    },
    "GM": {
      "name": "Gambia",
      "currency": "USD"
    },
    "GN": {
      "name": "Guinea",
      "currency": "USD"
    },
    "GP": {
      "name": "Guadeloupe",
      "currency": "EUR"
    },
    "GQ": {
      "name": "Equatorial Guinea",
      "currency": "USD"
    },
    "GR": {
      "name": "Greece",
      "currency": "EUR"
    },
    "GS": {
      "name": "South Georgia & South Sandwich Islands",
      "currency": "GBP"
    },
    "GT": {
      "name": "Guatemala",
      "currency": "USD"
    },
    "GU": {
      "name": "Guam",
      "currency": "USD"
    },
    "GW": {
      "name": "Guinea-Bissau",
      "currency": "USD"
    },
    "GY": {
      "name": "Guyana",
      "currency": "USD"
    },
    "HK": {
      "name": "Hong Kong SAR China",
      "currency": "HKD"
    },
    "HM": {
      "name": "Heard Island & McDonald Islands",
      "currency": "AUD"
    },
    "HN": {
      "name": "Honduras",
      "currency": "USD"
    },
    "HR": {
      "name": "Croatia",
      "currency": "EUR"
    },
    "HT": {
      "name": "Haiti",
      "currency": "USD"
    },
    "HU": {
      "name": "Hungary",
      "currency": "HUF"
    },
    "ID": {
      "name": "Indonesia",
      "currency": "USD"
    },
    "IE": {
      "name": "Ireland",
      "currency": "EUR"
    },
    "IL": {
      "name": "Israel",
      "currency": "ILS"
    },
    "IM": {
      "name": "Isle of Man",
      "currency": "GBP"
    },
    "IN": {
      "name": "India",
      "currency": "USD"
    },
    "IO": {
      "name": "British Indian Ocean Territory",
      "currency": "USD"
    },
    "IQ": {
      "name": "Iraq",
      "currency": "USD"
    },
    "IR": {
      "name": "Iran",
      "currency": "USD"
    },
    "IS": {
      "name": "Iceland",
      "currency": "USD"
    },
    "IT": {
      "name": "Italy",
      "currency": "EUR"
    },
    "JE": {
      "name": "Jersey",
      "currency": "GBP"
    },
    "JM": {
      "name": "Jamaica",
      "currency": "USD"
    },
    "JO": {
      "name": "Jordan",
      "currency": "USD"
    },
    "JP": {
      "name": "Japan",
      "currency": "JPY"
    },
    "KE": {
      "name": "Kenya",
      "currency": "USD"
    },
    "KG": {
      "name": "Kyrgyzstan",
      "currency": "USD"
    },
    "KH": {
      "name": "Cambodia",
      "currency": "USD"
    },
    "KI": {
      "name": "Kiribati",
      "currency": "AUD"
    },
    "KM": {
      "name": "Comoros",
      "currency": "USD"
    },
    "KN": {
      "name": "St. Kitts & Nevis",
      "currency": "USD"
    },
    "KP": {
      "name": "North Korea",
      "currency": "USD"
    },
    "KR": {
      "name": "South Korea",
      "currency": "USD"
    },
    "KW": {
      "name": "Kuwait",
      "currency": "USD"
    },
    "KY": {
      "name": "Cayman Islands",
      "currency": "USD"
    },
    "KZ": {
      "name": "Kazakhstan",
      "currency": "USD"
    },
    "LA": {
      "name": "Laos",
      "currency": "USD"
    },
    "LB": {
      "name": "Lebanon",
      "currency": "USD"
    },
    "LC": {
      "name": "St. Lucia",
      "currency": "USD"
    },
    "LI": {
      "name": "Liechtenstein",
      "currency": "CHF"
    },
    "LK": {
      "name": "Sri Lanka",
      "currency": "USD"
    },
    "LR": {
      "name": "Liberia",
      "currency": "USD"
    },
    "LS": {
      "name": "Lesotho",
      "currency": "USD"
    },
    "LT": {
      "name": "Lithuania",
      "currency": "EUR"
    },
    "LU": {
      "name": "Luxembourg",
      "currency": "EUR"
    },
    "LV": {
      "name": "Latvia",
      "currency": "EUR"
    },
    "LY": {
      "name": "Libya",
      "currency": "USD"
    },
    "MA": {
      "name": "Morocco",
      "currency": "USD"
    },
    "MC": {
      "name": "Monaco",
      "currency": "EUR"
    },
    "MD": {
      "name": "Moldova",
      "currency": "USD"
    },
    "ME": {
      "name": "Montenegro",
      "currency": "EUR"
    },
    "MF": {
      "name": "St. Martin",
      "currency": "EUR"
    },
    "MG": {
      "name": "Madagascar",
      "currency": "USD"
    },
    "MH": {
      "name": "Marshall Islands",
      "currency": "USD"
    },
    "MK": {
      "name": "North Macedonia",
      "currency": "USD"
    },
    "ML": {
      "name": "Mali",
      "currency": "USD"
    },
    "MM": {
      "name": "Myanmar (Burma)",
      "currency": "USD"
    },
    "MN": {
      "name": "Mongolia",
      "currency": "USD"
    },
    "MO": {
      "name": "Macao SAR China",
      "currency": "USD"
    },
    "MP": {
      "name": "Northern Mariana Islands",
      "currency": "USD"
    },
    "MQ": {
      "name": "Martinique",
      "currency": "EUR"
    },
    "MR": {
      "name": "Mauritania",
      "currency": "USD"
    },
    "MS": {
      "name": "Montserrat",
      "currency": "USD"
    },
    "MT": {
      "name": "Malta",
      "currency": "EUR"
    },
    "MU": {
      "name": "Mauritius",
      "currency": "USD"
    },
    "MV": {
      "name": "Maldives",
      "currency": "USD"
    },
    "MW": {
      "name": "Malawi",
      "currency": "USD"
    },
    "MX": {
      "name": "Mexico",
      "currency": "MXN"
    },
    "MY": {
      "name": "Malaysia",
      "currency": "USD"
    },
    "MZ": {
      "name": "Mozambique",
      "currency": "USD"
    },
    "NA": {
      "name": "Namibia",
      "currency": "USD"
    },
    "NC": {
      "name": "New Caledonia",
      "currency": "USD"
    },
    "NE": {
      "name": "Niger",
      "currency": "USD"
    },
    "NF": {
      "name": "Norfolk Island",
      "currency": "AUD"
    },
    "NG": {
      "name": "Nigeria",
      "currency": "USD"
    },
    "NI": {
      "name": "Nicaragua",
      "currency": "USD"
    },
    "NL": {
      "name": "Netherlands",
      "currency": "EUR"
    },
    "NO": {
      "name": "Norway",
      "currency": "NOK"
    },
    "NP": {
      "name": "Nepal",
      "currency": "USD"
    },
    "NR": {
      "name": "Nauru",
      "currency": "AUD"
    },
    "NU": {
      "name": "Niue",
      "currency": "NZD"
    },
    "NZ": {
      "name": "New Zealand",
      "currency": "NZD"
    },
    "OM": {
      "name": "Oman",
      "currency": "USD"
    },
    "PA": {
      "name": "Panama",
      "currency": "USD"
    },
    "PE": {
      "name": "Peru",
      "currency": "USD"
    },
    "PF": {
      "name": "French Polynesia",
      "currency": "USD"
    },
    "PG": {
      "name": "Papua New Guinea",
      "currency": "USD"
    },
    "PH": {
      "name": "Philippines",
      "currency": "PHP"
    },
    "PK": {
      "name": "Pakistan",
      "currency": "USD"
    },
    "PL": {
      "name": "Poland",
      "currency": "PLN"
    },
    "PM": {
      "name": "St. Pierre & Miquelon",
      "currency": "EUR"
    },
    "PN": {
      "name": "Pitcairn Islands",
      "currency": "NZD"
    },
    "PR": {
      "name": "Puerto Rico",
      "currency": "USD"
    },
    "PS": {
      "name": "Palestinian Territories",
      "currency": "ILS"
    },
    "PT": {
      "name": "Portugal",
      "currency": "EUR"
    },
    "PW": {
      "name": "Palau",
      "currency": "USD"
    },
    "PY": {
      "name": "Paraguay",
      "currency": "USD"
    },
    "QA": {
      "name": "Qatar",
      "currency": "USD"
    },
    "RE": {
      "name": "Réunion",
      "currency": "EUR"
    },
    "RO": {
      "name": "Romania",
      "currency": "USD"
    },
    "RS": {
      "name": "Serbia",
      "currency": "USD"
    },
    "RU": {
      "name": "Russia",
      "currency": "USD"
    },
    "RW": {
      "name": "Rwanda",
      "currency": "USD"
    },
    "SA": {
      "name": "Saudi Arabia",
      "currency": "USD"
    },
    "SB": {
      "name": "Solomon Islands",
      "currency": "USD"
    },
    "SC": {
      "name": "Seychelles",
      "currency": "USD"
    },
    "SD": {
      "name": "Sudan",
      "currency": "USD"
    },
    "SE": {
      "name": "Sweden",
      "currency": "SEK"
    },
    "SG": {
      "name": "Singapore",
      "currency": "SGD"
    },
    "SH": {
      "name": "St. Helena, Ascension & Tristan da Cunha",
      "currency": "USD"
    },
    "SI": {
      "name": "Slovenia",
      "currency": "EUR"
    },
    "SJ": {
      "name": "Svalbard & Jan Mayen",
      "currency": "NOK"
    },
    "SK": {
      "name": "Slovakia",
      "currency": "EUR"
    },
    "SL": {
      "name": "Sierra Leone",
      "currency": "USD"
    },
    "SM": {
      "name": "San Marino",
      "currency": "EUR"
    },
    "SN": {
      "name": "Senegal",
      "currency": "USD"
    },
    "SO": {
      "name": "Somalia",
      "currency": "USD"
    },
    "SR": {
      "name": "Suriname",
      "currency": "USD"
    },
    "SS": {
      "name": "South Sudan",
      "currency": "USD"
    },
    "ST": {
      "name": "São Tomé & Príncipe",
      "currency": "USD"
    },
    "SV": {
      "name": "El Salvador",
      "currency": "USD"
    },
    "SX": {
      "name": "Sint Maarten",
      "currency": "USD"
    },
    "SY": {
      "name": "Syria",
      "currency": "USD"
    },
    "SZ": {
      "name": "Eswatini",
      "currency": "USD"
    },
    "TC": {
      "name": "Turks & Caicos Islands",
      "currency": "USD"
    },
    "TD": {
      "name": "Chad",
      "currency": "USD"
    },
    "TF": {
      "name": "French Southern and Antarctic Lands",
      "currency": "EUR"
    },
    "TG": {
      "name": "Togo",
      "currency": "USD"
    },
    "TH": {
      "name": "Thailand",
      "currency": "THB"
    },
    "TJ": {
      "name": "Tajikistan",
      "currency": "USD"
    },
    "TK": {
      "name": "Tokelau",
      "currency": "NZD"
    },
    "TL": {
      "name": "Timor-Leste",
      "currency": "USD"
    },
    "TM": {
      "name": "Turkmenistan",
      "currency": "USD"
    },
    "TN": {
      "name": "Tunisia",
      "currency": "USD"
    },
    "TO": {
      "name": "Tonga",
      "currency": "USD"
    },
    "TR": {
      "name": "Türkiye",
      "currency": "USD"
    },
    "TT": {
      "name": "Trinidad & Tobago",
      "currency": "USD"
    },
    "TV": {
      "name": "Tuvalu",
      "currency": "AUD"
    },
    "TW": {
      "name": "Taiwan",
      "currency": "USD"
    },
    "TZ": {
      "name": "Tanzania",
      "currency": "USD"
    },
    "UA": {
      "name": "Ukraine",
      "currency": "USD"
    },
    "UG": {
      "name": "Uganda",
      "currency": "USD"
    },
    "UM": {
      "name": "U.S. Outlying Islands",
      "currency": "USD"
    },
    "US": {
      "name": "United States",
      "currency": "USD"
    },
    "UY": {
      "name": "Uruguay",
      "currency": "USD"
    },
    "UZ": {
      "name": "Uzbekistan",
      "currency": "USD"
    },
    "VA": {
      "name": "Vatican City",
      "currency": "EUR"
    },
    "VC": {
      "name": "St. Vincent & Grenadines",
      "currency": "USD"
    },
    "VE": {
      "name": "Venezuela",
      "currency": "USD"
    },
    "VG": {
      "name": "British Virgin Islands",
      "currency": "USD"
    },
    "VI": {
      "name": "U.S. Virgin Islands",
      "currency": "USD"
    },
    "VN": {
      "name": "Vietnam",
      "currency": "USD"
    },
    "VU": {
      "name": "Vanuatu",
      "currency": "USD"
    },
    "WF": {
      "name": "Wallis & Futuna",
      "currency": "USD"
    },
    "WS": {
      "name": "Samoa",
      "currency": "USD"
    },
    "YE": {
      "name": "Yemen",
      "currency": "USD"
    },
    "YT": {
      "name": "Mayotte",
      "currency": "EUR"
    },
    "ZA": {
      "name": "South Africa",
      "currency": "USD"
    },
    "ZM": {
      "name": "Zambia",
      "currency": "USD"
    },
    "ZW": {
      "name": "Zimbabwe",
      "currency": "USD"
    }
  },
  "currencies": {
    "AUD": {
      "name": "Australian Dollar",
      "exponent": 2,
      "incrementMinor": 1
    },
    "CAD": {
      "name": "Canadian Dollar",
      "exponent": 2,
      "incrementMinor": 1
    },
    "CHF": {
      "name": "Swiss Franc",
      "exponent": 2,
      "incrementMinor": 1
    },
    "CZK": {
      "name": "Czech Koruna",
      "exponent": 2,
      "incrementMinor": 1
    },
    "DKK": {
      "name": "Danish Krone",
      "exponent": 2,
      "incrementMinor": 1
    },
    "EUR": {
      "name": "Euro",
      "exponent": 2,
      "incrementMinor": 1
    },
    "GBP": {
      "name": "British Pound",
      "exponent": 2,
      "incrementMinor": 1
    },
    "HKD": {
      "name": "Hong Kong Dollar",
      "exponent": 2,
      "incrementMinor": 1
    },
    "HUF": {
      "name": "Hungarian Forint",
      "exponent": 2,
      "incrementMinor": 100
    },
    "ILS": {
      "name": "Israeli New Shekel",
      "exponent": 2,
      "incrementMinor": 1
    },
    "JPY": {
      "name": "Japanese Yen",
      "exponent": 0,
      "incrementMinor": 1
    },
    "MXN": {
      "name": "Mexican Peso",
      "exponent": 2,
      "incrementMinor": 1
    },
    "NOK": {
      "name": "Norwegian Krone",
      "exponent": 2,
      "incrementMinor": 1
    },
    "NZD": {
      "name": "New Zealand Dollar",
      "exponent": 2,
      "incrementMinor": 1
    },
    "PHP": {
      "name": "Philippine Peso",
      "exponent": 2,
      "incrementMinor": 1
    },
    "PLN": {
      "name": "Polish Zloty",
      "exponent": 2,
      "incrementMinor": 1
    },
    "SEK": {
      "name": "Swedish Krona",
      "exponent": 2,
      "incrementMinor": 1
    },
    "SGD": {
      "name": "Singapore Dollar",
      "exponent": 2,
      "incrementMinor": 1
    },
    "THB": {
      "name": "Thai Baht",
      "exponent": 2,
      "incrementMinor": 1
    },
    "USD": {
      "name": "US Dollar",
      "exponent": 2,
      "incrementMinor": 1
    }
  }
} as const;
