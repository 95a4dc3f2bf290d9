/** Each citation is cited only for its `fact`. */
export const REFERENCES = [
  {
    id: 'highGir',
    fact: 'A need for more than 12 mg/kg/min for over 24 hours is investigated. Very low birth weight babies may need up to 12.',
    citation:
      'National Neonatology Forum (India), Clinical Practice Guidelines, Management of Neonatal Hypoglycemia. Rizzo V et al. Nutrients 2022;14(7):1530.',
  },
  {
    id: 'centralLine',
    fact: 'Central line above 10%; 12.5% peripherally for a short time only.',
    citation: 'BNF for Children 2018–19, glucose.',
  },
  {
    id: 'ivLipid',
    fact: 'IV lipid at most 4 g/kg/day.',
    citation:
      'Lapillonne A et al. ESPGHAN/ESPEN/ESPR/CSPEN guidelines on pediatric parenteral nutrition: Lipids. Clin Nutr 2018;37:2324–36.',
  },
  {
    id: 'breastMilk',
    fact: 'Breast milk carbohydrate, protein and fat.',
    citation:
      'Boyce C et al. Preterm human milk composition: a systematic literature review (2016).',
  },
  {
    id: 'girTable',
    fact: 'A published GIR table.',
    citation:
      'NHS Greater Glasgow and Clyde, guideline on persistent or refractory hypoglycaemia in the neonate.',
  },
  {
    id: 'labelling',
    fact: 'Monohydrate (US): 3.4 kcal/g and 50.5\u00A0mOsm/L per 1%.\nAnhydrous (UK, BP): 4 and 55.5.',
    citation: 'Glucose product labels.',
  },
  {
    id: 'furtherReading',
    fact: 'Further reading.',
    citation:
      'Mesotten D et al. ESPGHAN/ESPEN/ESPR/CSPEN guidelines on pediatric parenteral nutrition: Carbohydrates. Clin Nutr 2018;37:2337–43.',
  },
] as const;

/** Returns the number under which the Formulas page lists a reference. */
export function getReferenceNumber(id: (typeof REFERENCES)[number]['id']): number {
  return REFERENCES.findIndex((reference) => reference.id === id) + 1;
}
