export const fakeCrashReports = {
  reports: [],
  recordError(error, label) {
    fakeCrashReports.reports.push({ label, message: error.message });
    console.warn(`Crash report with label=${label}:`, error);
  },
};
