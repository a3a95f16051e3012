import type { MedicationCategory } from '../../domain/records';

export type NameSuggestion = { name: string; category: MedicationCategory };

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

// Names only. Strengths differ between products, so the user copies them from the label.
const BRANDS_BY_DAILY_GENERIC: Record<string, string[]> = {
  Acetazolamide: ['Diamox'],
  Brivaracetam: ['Briviact'],
  Cannabidiol: ['Epidiolex', 'Epidyolex'],
  Carbamazepine: ['Tegretol', 'Carbatrol', 'Epitol'],
  Cenobamate: ['Xcopri', 'Ontozry'],
  Clobazam: ['Onfi', 'Frisium', 'Sympazan'],
  Clonazepam: ['Klonopin', 'Rivotril'],
  Eslicarbazepine: ['Aptiom', 'Zebinix'],
  Ethosuximide: ['Zarontin', 'Emeside'],
  Everolimus: ['Afinitor Disperz', 'Votubia'],
  Felbamate: ['Felbatol'],
  Fenfluramine: ['Fintepla'],
  Gabapentin: ['Neurontin'],
  Ganaxolone: ['Ztalmy'],
  Lacosamide: ['Vimpat'],
  Lamotrigine: ['Lamictal'],
  Levetiracetam: ['Keppra', 'Spritam'],
  Oxcarbazepine: ['Trileptal', 'Oxtellar XR'],
  Perampanel: ['Fycompa'],
  Phenobarbital: ['Luminal'],
  Phenytoin: ['Dilantin', 'Epanutin'],
  Pregabalin: ['Lyrica'],
  Primidone: ['Mysoline'],
  Rufinamide: ['Banzel', 'Inovelon'],
  Stiripentol: ['Diacomit'],
  Tiagabine: ['Gabitril'],
  Topiramate: ['Topamax', 'Trokendi XR', 'Qudexy XR'],
  Valproate: ['Depakote', 'Epilim', 'Episenta', 'Depakene'],
  Vigabatrin: ['Sabril'],
  Zonisamide: ['Zonegran'],
};

const BRANDS_BY_EMERGENCY_GENERIC: Record<string, string[]> = {
  Diazepam: ['Valtoco', 'Diastat', 'Stesolid'],
  Lorazepam: ['Ativan'],
  Midazolam: ['Nayzilam', 'Buccolam', 'Epistatus'],
};

const listSuggestions = (
  brandsByGeneric: Record<string, string[]>,
  category: MedicationCategory,
): NameSuggestion[] =>
  Object.entries(brandsByGeneric)
    .flat(2)
    .map(name => ({ name, category }));

const SUGGESTIONS = [
  ...listSuggestions(BRANDS_BY_DAILY_GENERIC, 'scheduled'),
  ...listSuggestions(BRANDS_BY_EMERGENCY_GENERIC, 'emergency'),
];

export const suggestNames = (text: string): NameSuggestion[] => {
  const query = text.trim().toLowerCase();
  return query.length < MIN_QUERY_LENGTH
    ? []
    : SUGGESTIONS.filter(({ name }) => name !== text && name.toLowerCase().startsWith(query)).slice(
        0,
        MAX_SUGGESTION_COUNT,
      );
};
