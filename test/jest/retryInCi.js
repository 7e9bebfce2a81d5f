jest.retryTimes(process.env.CI ? 2 : 0, { logErrorsBeforeRetry: true });
