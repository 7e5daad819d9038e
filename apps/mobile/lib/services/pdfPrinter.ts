export interface PrintJob {
  html: string;
  fileName: string;
  /** Page size in points. */
  pageWidth: number;
  pageHeight: number;
}

export interface PdfPrinter {
  /** Prints without margins and returns the file's URI. Rejects with StorageFullError on a full disk. */
  printToFile(job: PrintJob): Promise<string>;
}
