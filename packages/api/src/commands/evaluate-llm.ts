import { llmConfigSchema, parseConfig } from '../config/config.ts';
import { createEvaluationCases } from '../llm-evaluation/evaluation-cases.ts';
import { ChatCompletionsClient } from '../llm/chat-completions-client.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const llmClient = new ChatCompletionsClient(parseConfig(llmConfigSchema, process.env));
  const cases = await createEvaluationCases();
  let failureCount = 0;
  for (const runCase of cases) {
    const { name, isPassed, answer } = await runCase(llmClient);
    console.log(`${isPassed ? 'PASS' : 'FAIL'} ${name}\n     ${answer}`);
    if (!isPassed) failureCount += 1;
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${cases.length} cases failed.`);
  console.log(`All ${cases.length} cases passed.`);
});
