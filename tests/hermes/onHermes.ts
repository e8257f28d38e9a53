import './runtime';
import { runScenario } from './scenario';

/**
 * The Hermes command has no SQLite, so each statement gets the rows that it got on Node. A
 * statement or a parameter that Node never sent is a difference between the engines.
 */
function replay(name) {
  const query = async (statement, params = []) => {
    const key = JSON.stringify([name, statement, params]);
    const rows = globalThis.RECORDED[key]?.shift();
    if (!rows) throw new Error(`Not sent on Node: ${key}`);
    return rows;
  };
  return { query, script: query };
}

runScenario(replay).then(
  (results) => print(JSON.stringify({ results, lacking: globalThis.LACKING })),
  (error) => print(JSON.stringify({ error: String(error.stack) })),
);
