import type { ChosenModel } from '../model/chooseModel';
import { askCase, type Outcome } from './askCase';
import type { Case } from './cases';
import { writeContactSheet } from './contactSheet';
import { summarise, verdict } from './report';

interface Check {
  model: ChosenModel;
  cases: Case[];
  sheetFile: string;
  print(line: string): void;
}

export async function checkModel({ model, cases, sheetFile, print }: Check) {
  print(
    model.isStandIn
      ? 'Model: the stand-in, whose answers to the samples are canned. Set MODEL_BASE_URL to check a real one.'
      : `Model: ${model.name}, with MODEL_COORDINATES=${model.coordinates}.`,
  );

  const outcomes: Outcome[] = [];
  for (const each of cases) {
    const outcome = await askCase(model, each);
    outcomes.push(outcome);
    print(
      `[${outcomes.length}/${cases.length}] ${each.id}: ${outcome.failure ?? verdict(outcome)}`,
    );
  }

  const replied = outcomes.filter(outcome => outcome.exchange);
  if (replied.length === 0) {
    throw new Error(
      'The model replied to no case, so there is nothing to score.',
    );
  }
  ['', ...summarise(outcomes)].forEach(line => print(line));
  await writeContactSheet(replied, sheetFile);
  print(`Contact sheet: ${sheetFile}`);
}
