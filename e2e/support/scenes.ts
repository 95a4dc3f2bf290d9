import type { Page } from '@playwright/test';

import { getButton, getField, launchApp, setSafeAreaInsets, type LaunchOptions } from './app';
import {
  buildAdjustForm,
  buildGirForm,
  buildMakeForm,
  buildOtherFluid,
  buildPatient,
  buildSettings,
  buildSource,
  HOUR_MS,
  NOW_MS,
} from '../../test/support/builders';

/** One state of one screen. */
interface Scene extends LaunchOptions {
  /** The label of a button to press after launch. */
  buttonLabel?: string;
  /** A field to fill and leave after launch. */
  entry?: { label: string; text: string };
}

interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  portraitTablet: { viewport: { width: 768, height: 1024 }, insets: { top: 24, bottom: 20 } },
  landscapeTablet: { viewport: { width: 1112, height: 834 }, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, Device>;

const ANIMATION_DELAY_MS = 400;
const LONG_NAME = 'Dopamine 30 mg/kg in 50 mL, UVC lumen 2b';

const patient = buildPatient('1');
const gir = buildGirForm();
const allowanceState = {
  patient: buildPatient('0.62'),
  gir: buildGirForm({
    volume: '90',
    targetGir: '6',
    volumeIncludesOtherFluids: true,
    otherFluids: [
      buildOtherFluid('0.5', '0', 'Arterial line'),
      buildOtherFluid('0.2', '10', 'Morphine'),
    ],
  }),
};
const sources = [
  buildSource('ivGlucose', '60', { glucosePct: '10' }),
  buildSource('amino', '20'),
  buildSource('lipid', '10'),
  buildSource('breastMilk', '5', { entryMode: 'mL/feed', intervalH: '2' }),
];
const nutritionScene = { path: '/nutrition', state: { patient, gir, nutrition: { sources } } };

export const SCENES = {
  'gir-empty': {},
  'gir-result': { state: { patient, gir } },
  'gir-high': {
    state: {
      patient,
      gir: buildGirForm({
        mode: 'reverse',
        volume: '100',
        runningPct: '20',
        otherFluids: [buildOtherFluid('0.2', '5', 'Morphine')],
      }),
    },
  },
  'gir-cautions': {
    state: { patient, gir: buildGirForm({ volume: '240' }) },
    buttonLabel: 'Working',
  },
  'gir-allowance': { state: allowanceState, buttonLabel: 'Working' },
  'gir-errors': {
    state: {
      patient: buildPatient('850'),
      gir: buildGirForm({
        volume: '1,250',
        targetGir: '6mg',
        otherFluids: [buildOtherFluid('', '51')],
      }),
    },
  },
  'gir-unreachable': { state: { patient, gir: buildGirForm({ volume: '20', targetGir: '10' }) } },
  'gir-old-weight-toast': {
    state: { patient: buildPatient('1', NOW_MS - 13 * HOUR_MS), gir },
    buttonLabel: 'Copy summary',
  },
  'gir-undo-toast': { state: { patient, gir }, buttonLabel: 'New baby' },
  'gir-longest': {
    state: {
      patient: buildPatient('9.999'),
      gir: buildGirForm({
        mode: 'reverse',
        volume: '499.99999999',
        runningPct: '49.999',
        otherFluids: [buildOtherFluid('199.99', '50', LONG_NAME)],
      }),
    },
  },
  'rate-table': {
    path: '/rate-table',
    state: { patient: buildPatient('2'), gir: buildGirForm({ mode: 'reverse', volume: '90' }) },
  },
  'rate-table-other-fluids': { path: '/rate-table', state: allowanceState },
  'rate-table-empty': { path: '/rate-table' },
  'mixer-empty': { path: '/mixer' },
  'mixer-make': { path: '/mixer', state: { mixer: buildMakeForm() } },
  'mixer-adjust': { path: '/mixer', state: { mixer: buildAdjustForm() }, buttonLabel: 'Working' },
  'mixer-outside-bags': {
    path: '/mixer',
    state: {
      mixer: buildMakeForm({ targetPct: '25', pickedPair: { lowBagPct: 10, highBagPct: 20 } }),
    },
  },
  'mixer-needs-water': { path: '/mixer', state: { mixer: buildAdjustForm({ targetPct: '7.5' }) } },
  'mixer-stock-bag': { path: '/mixer', state: { mixer: buildMakeForm({ targetPct: '10' }) } },
  'mixer-cautions': {
    path: '/mixer',
    state: {
      mixer: buildMakeForm({
        targetPct: '4',
        targetVolumeMl: '3',
        pickedPair: { lowBagPct: 0, highBagPct: 50 },
      }),
    },
  },
  'mixer-longest': {
    path: '/mixer',
    state: { mixer: buildMakeForm({ targetPct: '34.9', targetVolumeMl: '4999.9' }) },
  },
  'nutrition-empty-banner': {
    path: '/nutrition',
    state: { patient },
    storageItems: { 'cotside.settings': '{' },
  },
  'nutrition-totals': nutritionScene,
  'nutrition-row': { ...nutritionScene, buttonLabel: 'Breast milk' },
  'nutrition-sheet': { ...nutritionScene, buttonLabel: 'Add source' },
  'nutrition-dialog': { ...nutritionScene, buttonLabel: 'Clear all' },
  'nutrition-incomplete': {
    path: '/nutrition',
    state: {
      patient,
      nutrition: {
        sources: [buildSource('pn', '100'), buildSource('fortified', '150', { kcalPer100: '335' })],
      },
    },
    buttonLabel: 'Fortified',
  },
  'nutrition-warnings': {
    path: '/nutrition',
    state: {
      patient,
      nutrition: {
        sources: [
          buildSource('pn', '120', { glucosePct: '15', aminoGPer100: '3' }),
          buildSource('lipid', '25'),
          buildSource('fortified', '80', { kcalPer100: '82', carbPer100: '9.5' }),
        ],
      },
    },
  },
  'nutrition-longest': {
    path: '/nutrition',
    state: {
      patient: buildPatient('0.7'),
      nutrition: {
        sources: Array.from({ length: 30 }, (_, index) =>
          buildSource('drug', `${index % 15}.01`, {
            label: LONG_NAME,
            entryMode: 'mL/h',
            glucosePct: '12.5',
          }),
        ),
      },
    },
  },
  settings: { path: '/settings' },
  'settings-error': {
    path: '/settings',
    state: { settings: buildSettings({ stockBags: [10] }) },
    entry: { label: 'Lipid emulsion', text: '200' },
  },
  'settings-dialog': { path: '/settings', buttonLabel: 'Restore defaults' },
  formulas: { path: '/formulas' },
  'not-found': { path: '/unknown' },
} satisfies Record<string, Scene>;

/** Brings the app to `scene` on `device`, and waits for its animations to end. */
export async function showScene(page: Page, scene: Scene, device: Device): Promise<void> {
  await page.setViewportSize(device.viewport);
  await setSafeAreaInsets(page, device.insets);
  await page.clock.setSystemTime(NOW_MS);
  await launchApp(page, scene);

  if (scene.buttonLabel) await getButton(page, scene.buttonLabel).click();
  if (scene.entry) {
    await getField(page, scene.entry.label).fill(scene.entry.text);
    await getField(page, scene.entry.label).blur();
  }
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}
