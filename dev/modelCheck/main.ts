import path from 'node:path';
import { chooseModel } from '../model/chooseModel';
import { folderCases, sampleCases } from './cases';
import { checkModel } from './checkModel';

async function main(folder: string | undefined) {
  const cases = folder ? await folderCases(folder) : sampleCases();
  const name = path.basename(path.resolve(folder ?? 'samples'));
  const model = chooseModel(process.env);
  await checkModel({
    model,
    cases,
    sheetFile: `build/model-check/${name}.png`,
    print: console.log,
  }).finally(model.close);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
