import { Fraction } from 'fraction.js';

import type { FieldError, FormErrors, ParseResult } from '../fieldError';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { parseQuantity, parseVolumeAmount } from '../parseField';
import { roundToTenth } from '../precision';
import { selectAdditive, selectStockPair, type MixerForm, type MixerMode } from './mixerForm';
import { hasBagAbove, WATER_PCT } from './stock';

/**
 * Both modes replace part of a base solution with an additive. The base is the weaker stock bag
 * in make mode and the existing bag in adjust mode. targetPct is strictly between the two.
 */
export interface MixerInput {
  mode: MixerMode;
  basePct: Fraction;
  additivePct: Fraction;
  targetPct: Fraction;
  volumeMl: Fraction;
}

/** A valid target that needs no recipe. */
export type MixerNote =
  { code: 'targetIsStockBag'; targetPct: Fraction } | { code: 'noChangeNeeded' };

export interface MixerErrors extends FormErrors {
  note?: MixerNote;
}

type TargetOutcome = Outcome<Fraction, MixerErrors>;

function createTargetFailure(error: FieldError): TargetOutcome {
  return createFailure({ fields: { targetPct: error } });
}

function parseBagVolume(text: string): ParseResult<Fraction> {
  const volumeMl = parseVolumeAmount(text);
  if (!volumeMl.ok || roundToTenth(volumeMl.value).equals(volumeMl.value)) return volumeMl;
  return createFailure({ code: 'volumeTooPrecise' });
}

function parseTarget(text: string): TargetOutcome {
  const targetPct = parseQuantity(text, 'concentrationPct');
  if (!targetPct.ok) return createTargetFailure(targetPct.error);
  return targetPct.value.equals(0) ? createTargetFailure({ code: 'targetIsZero' }) : targetPct;
}

function parseMakeTarget(form: MixerForm, stockBags: readonly number[]): TargetOutcome {
  const target = parseTarget(form.targetPct);
  if (!target.ok) return target;

  const targetPct = target.value;
  const pair = selectStockPair(form, stockBags);
  const usableBags = form.pickedPair ? [pair.lowBagPct, pair.highBagPct] : stockBags;
  if (usableBags.some((pct) => targetPct.equals(pct))) {
    return createFailure({ fields: {}, note: { code: 'targetIsStockBag', targetPct } });
  }
  if (targetPct.gt(pair.lowBagPct) && targetPct.lt(pair.highBagPct)) return target;

  const hasStrongerBag = hasBagAbove(stockBags, targetPct);
  return createTargetFailure({ code: 'targetOutsideBags', ...pair, hasStrongerBag });
}

function parseAdjustTarget(
  form: MixerForm,
  stockBags: readonly number[],
  currentPct: Fraction | undefined,
): TargetOutcome {
  const target = parseTarget(form.targetPct);
  if (!target.ok || !currentPct) return target;

  const targetPct = target.value;
  const { additivePct } = selectAdditive(form, stockBags);
  if (targetPct.equals(currentPct)) {
    return createFailure({ fields: {}, note: { code: 'noChangeNeeded' } });
  }
  if (targetPct.lt(currentPct)) {
    return additivePct === WATER_PCT ? target : createTargetFailure({ code: 'targetNeedsWater' });
  }
  if (targetPct.lt(additivePct)) return target;

  const hasStrongerBag = hasBagAbove(stockBags, targetPct);
  return createTargetFailure({ code: 'targetNeedsStrongerAdditive', hasStrongerBag });
}

function parseMakeForm(
  form: MixerForm,
  stockBags: readonly number[],
): Outcome<MixerInput, MixerErrors> {
  const targetPct = parseMakeTarget(form, stockBags);
  const volumeMl = parseBagVolume(form.targetVolumeMl);
  if (!targetPct.ok || !volumeMl.ok) {
    return createFailure({
      fields: { ...targetPct.error?.fields, volume: volumeMl.error },
      note: targetPct.error?.note,
    });
  }

  const pair = selectStockPair(form, stockBags);
  return createSuccess({
    mode: form.mode,
    basePct: new Fraction(pair.lowBagPct),
    additivePct: new Fraction(pair.highBagPct),
    targetPct: targetPct.value,
    volumeMl: volumeMl.value,
  });
}

function parseAdjustForm(
  form: MixerForm,
  stockBags: readonly number[],
): Outcome<MixerInput, MixerErrors> {
  const currentPct = parseQuantity(form.currentPct, 'concentrationPct');
  const volumeMl = parseBagVolume(form.currentVolumeMl);
  const targetPct = parseAdjustTarget(form, stockBags, currentPct.value);
  if (!currentPct.ok || !volumeMl.ok || !targetPct.ok) {
    return createFailure({
      fields: { currentPct: currentPct.error, volume: volumeMl.error, ...targetPct.error?.fields },
      note: targetPct.error?.note,
    });
  }

  return createSuccess({
    mode: form.mode,
    basePct: currentPct.value,
    additivePct: new Fraction(selectAdditive(form, stockBags).additivePct),
    targetPct: targetPct.value,
    volumeMl: volumeMl.value,
  });
}

/** Parses the fields that `form.mode` shows, and ignores the others. */
export function parseMixerForm(
  form: MixerForm,
  stockBags: readonly number[],
): Outcome<MixerInput, MixerErrors> {
  return form.mode === 'make' ? parseMakeForm(form, stockBags) : parseAdjustForm(form, stockBags);
}
