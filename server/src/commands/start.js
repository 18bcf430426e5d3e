/** `npm start`: the production entry point. */
import { createConfigFromVariables, SERVER_VARIABLES } from '../config/readEnvironment.js';
import { createProviders } from '../createProviders.js';
import { startServer } from '../startServer.js';
import { runCommand } from './runCommand.js';

await runCommand(SERVER_VARIABLES, async (variables, logger) => {
  logger.level = variables.LOG_LEVEL;
  const clock = { now: () => new Date() };
  const providers = createProviders(variables, clock);
  const config = createConfigFromVariables(variables);
  const server = await startServer({ config, logger, clock, ...providers });

  const stopSignal = new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  logger.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Server started');
  logger.info({ signal: await stopSignal }, 'Finishing work in progress');
  await server.stop();
  await Promise.all(Object.values(providers.pushSenders).map((sender) => sender.close()));
  logger.info('Server stopped');
});
