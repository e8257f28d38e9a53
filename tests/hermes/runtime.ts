import { TextDecoder } from 'expo/src/winter/TextDecoder';

// Expo installs this on a phone.
globalThis.TextDecoder = TextDecoder;
// React Native installs this. The workbook library only asks whether its input is one.
globalThis.Blob ??= class {};

// The command is built without `Intl`. A phone has its number formats, and no plural rules.
globalThis.Intl ??= {
  NumberFormat: class {
    format = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');
  },
};

/** What the 2022 VM lacks and the phones' engine has. `LACKING` lists those that were needed. */
const STAND_INS = [
  [
    Array.prototype,
    'at',
    function (index) {
      return this[index < 0 ? this.length + index : index];
    },
  ],
];

globalThis.LACKING = [];
for (const [owner, name, value] of STAND_INS) {
  if (name in owner) continue;
  globalThis.LACKING.push(name);
  Object.defineProperty(owner, name, { value });
}
