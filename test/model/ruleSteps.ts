import { addDays } from '../../src/domain/dates';
import { createSchedule } from '../../src/domain/schedule';
import { postNextOccurrence, skipNextOccurrence, undoRuleAdvance } from '../../src/ledger/rules/occurrenceCommands';
import { postDueOccurrences } from '../../src/ledger/rules/posting';
import {
  deleteRule,
  pauseRule,
  resumeRule,
  saveRecurringTransaction,
  saveRule,
} from '../../src/ledger/rules/ruleCommands';
import { addTransaction } from './ledgerModel';

/** Every rule of the model repeats every two weeks. posting.property.test.ts covers the other frequencies. */
function advanceRule(rule) {
  rule.nextDate = addDays(rule.nextDate, 14);
}

/** By date, then inflows first, then transfer, income, expense. */
function compareOccurrences(left, right) {
  return (
    left.date.localeCompare(right.date) ||
    left.direction.localeCompare(right.direction) ||
    right.kind.localeCompare(left.kind)
  );
}

function postRules({ context, model }, rules) {
  const occurrences = [];
  for (const rule of rules) {
    for (; rule.isActive && rule.nextDate <= context.clock.getToday(); advanceRule(rule)) {
      occurrences.push({ ...rule, date: rule.nextDate });
    }
  }
  for (const occurrence of occurrences.sort(compareOccurrences)) addTransaction(model, occurrence);
}

/** Returns a step that runs on a random rule, if there is one. */
function createRuleStep(runStep) {
  return async (simulation) => {
    const rule = simulation.pickItem(simulation.model.rules);
    if (rule) await runStep(simulation, rule);
  };
}

export const RULE_STEPS = {
  async addRule(simulation) {
    const { context, model, createInput, pickItem } = simulation;
    const input = { ...(await createInput()), payeeName: 'Rule', isVoid: false, isActive: true };
    const schedule = createSchedule('biweekly', input.date);
    const isFromTransaction = pickItem([false, true]);
    const { rule } = isFromTransaction
      ? await saveRecurringTransaction(context, { ...input, schedule })
      : await saveRule(context, { ...input, ...schedule });
    const modelRule = { ...input, id: rule.id, nextDate: input.date };
    if (isFromTransaction) {
      addTransaction(model, input);
      advanceRule(modelRule);
    }
    model.rules.push(modelRule);
    postRules(simulation, [modelRule]);
  },

  async advanceClock(simulation) {
    const { context, model, getInteger } = simulation;
    context.clock.setToday(addDays(context.clock.getToday(), getInteger(0, 20)));
    await postDueOccurrences(context);
    postRules(simulation, model.rules);
  },

  skipOccurrence: createRuleStep(async ({ context }, rule) => {
    await skipNextOccurrence(context, rule);
    if (rule.isActive) advanceRule(rule);
  }),

  postOccurrence: createRuleStep(async ({ context, model }, rule) => {
    await postNextOccurrence(context, rule);
    if (!rule.isActive) return;
    addTransaction(model, { ...rule, date: context.clock.getToday() });
    advanceRule(rule);
  }),

  undoPosting: createRuleStep(async ({ context }, rule) => {
    if (rule.isActive) await undoRuleAdvance(context, await postNextOccurrence(context, rule));
  }),

  toggleRule: createRuleStep(async (simulation, rule) => {
    const { context } = simulation;
    await (rule.isActive ? pauseRule : resumeRule)(context, rule.id);
    rule.isActive = !rule.isActive;
    while (rule.isActive && rule.nextDate < context.clock.getToday()) advanceRule(rule);
    postRules(simulation, [rule]);
  }),

  deleteRule: createRuleStep(async ({ context, model }, rule) => {
    await deleteRule(context, rule.id);
    model.rules = model.rules.filter((other) => other !== rule);
  }),
};
