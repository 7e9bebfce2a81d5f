import { inspectFiles } from './files';
import { parseRuleFile, RuleFileError } from '../../src/domain/ruleFile';
import { describeRuleFileError } from '../../src/i18n/describeRuleFileError';

export function inspectRules(files) {
  return inspectFiles(files, (bytes) => {
    try {
      return { folders: parseRuleFile(bytes) };
    } catch (error) {
      throw error instanceof RuleFileError ? new Error(describeRuleFileError(error)) : error;
    }
  });
}
