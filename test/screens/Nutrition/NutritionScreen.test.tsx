import { fireEvent, screen } from '@testing-library/react-native';

import type { SourceForm } from '@/domain/nutrition/sourceForm';

import { buildGirForm, buildOtherFluid, buildPatient, buildSource } from '../../support/builders';
import {
  addSource,
  getButton,
  getField,
  getResults,
  openTab,
  pressAndWaitForModal,
  replaceText,
  waitForModal,
} from '../../support/queries';
import { renderApp, restartApp } from '../../support/renderApp';

const EMPTY_STATE_TITLE = 'Add a source to start totals';
const lipid = buildSource('lipid', '10');
const breastMilk = buildSource('breastMilk', '60', { entryMode: 'mL/day' });

function renderNutrition(sources: SourceForm[]): ReturnType<typeof renderApp> {
  return renderApp({
    path: '/nutrition',
    state: { patient: buildPatient('1'), nutrition: { sources } },
  });
}

function buildDrugs(count: number): SourceForm[] {
  return Array.from({ length: count }, (_, index) =>
    buildSource('drug', '1', { label: `${index}`.padStart(40, 'W') }),
  );
}

describe('the totals', () => {
  it('follow a change of weight', async () => {
    const { user } = await renderNutrition([breastMilk]);

    await replaceText(user, 'Weight', '2');

    expect(getResults('nutrition').getByText('20.1 kcal/kg/day')).toBeVisible();
  });

  it('are blank while a row is incomplete, and name it', async () => {
    await renderNutrition([lipid, buildSource('ivGlucose', '60')]);

    expect(getResults('nutrition').getByText('— kcal/kg/day')).toBeVisible();
    expect(getResults('nutrition').getByText('IV glucose: Enter glucose %')).toBeVisible();
  });

  it('have one column without a feed', async () => {
    await renderNutrition([lipid]);

    expect(screen.getByLabelText('Lipid, g/kg/day: IV only 2')).toBeVisible();
  });

  it('are broken down by source', async () => {
    await renderNutrition([lipid, breastMilk]);

    expect(
      screen.getByLabelText(
        'Breast milk: Fluid 60 mL, Energy 40.2 kcal, Carb 4.4 g, Protein 0.8 g, Lipid 2.1 g',
      ),
    ).toBeVisible();
  });

  it('read "at least" when a feed leaves a nutrient blank', async () => {
    const { user } = await renderNutrition([lipid, buildSource('fortified', '100')]);

    await user.press(getButton('Fortified'));
    await user.type(getField('Energy'), '80');
    await user.type(getField('Carbohydrate'), '9');

    expect(
      screen.getByLabelText('Lipid, g/kg/day: IV only 2, With feeds at least 2'),
    ).toBeVisible();
  });

  it('never show "Peripheral OK"', async () => {
    await renderNutrition([buildSource('ivGlucose', '60', { glucosePct: '5' })]);

    expect(screen.queryByText('Peripheral OK')).toBeNull();
  });
});

describe('a row', () => {
  it('opens with its first field focused', async () => {
    const { user } = await renderNutrition([]);

    await addSource(user, 'PN bag');

    expect(getField('Volume')).toHaveProp('autoFocus', true);
  });

  it('says that it is incomplete while collapsed', async () => {
    await renderNutrition([buildSource('amino', '')]);

    expect(getButton('Amino acids')).toHaveAccessibleName('Amino acids, Incomplete. Enter volume');
  });

  it('is restored by Undo after removal', async () => {
    const { user } = await renderNutrition([lipid]);
    await user.press(getButton('Lipid 20%'));
    await user.press(getButton('Remove Lipid 20%'));
    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeVisible();

    await user.press(getButton('Undo'));

    expect(getResults('nutrition').getByText('20 kcal/kg/day')).toBeVisible();
  });
});

describe('the modals', () => {
  it.each([
    ['Add source', 'Intravenous'],
    ['Clear all', 'Clear all sources?'],
  ])('close "%s" on the system back request', async (buttonLabel, modalText) => {
    const { user } = await renderNutrition([lipid]);
    await pressAndWaitForModal(user, buttonLabel);

    fireEvent(screen.getByText(modalText), 'requestClose');
    await waitForModal();

    expect(screen.queryByText(modalText)).toBeNull();
  });

  it('ignore a press while they open', async () => {
    const { user } = await renderNutrition([]);

    await user.press(getButton('Add source'));
    await pressAndWaitForModal(user, 'Amino acids');

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });

  it('keep the sources when "Clear all" is cancelled', async () => {
    const { user } = await renderNutrition([lipid]);

    await pressAndWaitForModal(user, 'Clear all');
    await pressAndWaitForModal(user, 'Cancel');

    expect(getButton('Lipid 20%')).toBeVisible();
  });

  it('remove the sources, but not the weight, when "Clear all" is confirmed', async () => {
    const { user } = await renderNutrition([lipid, breastMilk]);

    await pressAndWaitForModal(user, 'Clear all');
    await pressAndWaitForModal(user, 'Clear all');

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeVisible();
    expect(getField('Weight')).toHaveDisplayValue('1');
  });
});

describe('"From GIR screen"', () => {
  const runningInfusion = {
    patient: buildPatient('1.2'),
    gir: buildGirForm({ mode: 'reverse', runningPct: '10', volume: '90' }),
  };

  it('shows the same GIR as Find GIR', async () => {
    const { user } = await renderApp({ state: runningInfusion });
    expect(getResults('gir').getAllByText('6.3 mg/kg/min')).toHaveLength(2);

    await openTab(user, 'Nutrition');
    await addSource(user, 'From GIR screen');

    expect(screen.getByLabelText('GIR, mg/kg/min: IV only 6.3')).toBeVisible();
  });

  it('copies the same GIR as Find GIR', async () => {
    const { user, clipboard } = await renderApp({ state: runningInfusion });
    await user.press(getButton('Copy summary'));
    expect(clipboard.text).toContain('GIR delivered: 6.3 mg/kg/min');

    await openTab(user, 'Nutrition');
    await addSource(user, 'From GIR screen');
    await user.press(getButton('Copy summary'));

    expect(clipboard.text).toContain('GIR, IV only: 6.3 mg/kg/min');
  });

  it('is absent while GIR has no result', async () => {
    const { user } = await renderNutrition([]);

    await pressAndWaitForModal(user, 'Add source');

    expect(screen.queryByText('From GIR screen')).toBeNull();
  });

  it('is disabled when its rows would exceed the limit', async () => {
    const gir = buildGirForm({ otherFluids: [buildOtherFluid('0.1', '0')] });
    const { user } = await renderApp({
      path: '/nutrition',
      state: { patient: buildPatient('1'), gir, nutrition: { sources: buildDrugs(29) } },
    });

    await pressAndWaitForModal(user, 'Add source');

    expect(getButton('From GIR screen')).toBeDisabled();
  });
});

describe('30 sources', () => {
  it('disable "Add source", and say why', async () => {
    await renderNutrition(buildDrugs(30));

    expect(getButton('Add source')).toBeDisabled();
    expect(screen.getByText(/^The limit is 30 sources/)).toBeVisible();
  });

  it('with 40-character names survive a restart', async () => {
    const { user, storage } = await renderNutrition(buildDrugs(29));
    await addSource(user, 'Lipid');
    await user.type(getField('Volume'), '1');

    await restartApp(storage, '/nutrition');

    expect(getResults('nutrition').getByText('Fluids 30 mL/kg/day')).toBeVisible();
    expect(getResults('nutrition').getAllByText(/^W{38}[W\d]\d$/)).toHaveLength(29);
  });
});
