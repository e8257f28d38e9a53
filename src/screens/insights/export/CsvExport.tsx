export const CsvExport = () => null;
