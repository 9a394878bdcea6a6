import { CommandRunner, RootCommand } from 'nest-commander';
import { LlmClient } from '../adapters/llm-client.ts';
import { llmConfigSchema, parseConfig } from '../config/config.ts';
import { createEvaluationCases } from '../llm-evaluation/evaluation-cases.ts';
import { ChatCompletionsClient } from '../llm/chat-completions-client.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({ name: 'eval:llm', description: 'Check the answers of the configured LLM.' })
class EvaluateLlmCommand extends CommandRunner {
  constructor(private readonly llmClient: LlmClient) {
    super();
  }

  async run(): Promise<void> {
    const cases = await createEvaluationCases();
    let failureCount = 0;
    for (const runCase of cases) {
      const { name, isPassed, answer } = await runCase(this.llmClient);
      console.log(`${isPassed ? 'PASS' : 'FAIL'} ${name}\n     ${answer}`);
      if (!isPassed) failureCount += 1;
    }
    if (failureCount > 0) throw new Error(`${failureCount} of ${cases.length} cases failed.`);
    console.log(`All ${cases.length} cases passed.`);
  }
}

await runOperatorCommand({
  providers: [
    EvaluateLlmCommand,
    {
      provide: LlmClient,
      useFactory: () => new ChatCompletionsClient(parseConfig(llmConfigSchema, process.env)),
    },
  ],
});
