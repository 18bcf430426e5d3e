import { readFileSync } from 'node:fs';
import { formatTimeOfDay } from '@rackyield/core';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { load as parseYaml } from 'js-yaml';
import { NotificationServerError } from '../../frontend/services/NotificationServerError.js';

// Relative to the project's root, where every script runs. Jest has no `import.meta`.
const API_SPEC_PATH = 'server/openapi.yaml';
const INSTALLATION_TOKEN_PATTERN = /^[0-9a-f]{64}$/i;

/**
 * Creates a function that throws the real server's error for a call that its OpenAPI file forbids.
 * @returns {(operationId: string, token: string, argument?: object) => void} `argument` is the
 *   request body or the query.
 */
export function createRequestValidator() {
  const { paths, components } = parseYaml(readFileSync(API_SPEC_PATH, 'utf8'));
  const operations = Object.values(paths).flatMap(Object.values);
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
  const validators = new Map();

  function compileOperation(operationId) {
    const { requestBody, parameters = [] } = operations.find(
      (operation) => operation.operationId === operationId,
    );
    const bodySchema = requestBody?.content['application/json'].schema;
    return ajv.compile({ components, ...(bodySchema ?? buildQuerySchema(parameters, components)) });
  }

  return (operationId, token, argument = {}) => {
    if (!INSTALLATION_TOKEN_PATTERN.test(token)) {
      throw new NotificationServerError({ code: 'unauthenticated', status: 401 });
    }
    if (!validators.has(operationId)) validators.set(operationId, compileOperation(operationId));
    // A request omits undefined properties.
    const request = JSON.parse(JSON.stringify(argument));
    if (!validators.get(operationId)(request) || !isTimeZone(request.alertSettings?.timeZone)) {
      throw new NotificationServerError({ code: 'invalid_request', status: 400 });
    }
  };
}

function buildQuerySchema(references, components) {
  const parameters = references.map((parameter) =>
    parameter.$ref ? components.parameters[parameter.$ref.split('/').at(-1)] : parameter,
  );
  return {
    additionalProperties: false,
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  };
}

function isTimeZone(timeZone) {
  try {
    formatTimeOfDay(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}
