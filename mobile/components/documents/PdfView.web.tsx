// Phone browsers cannot show a PDF inside a page.
export { PdfPages as PdfView } from "./PdfPages";
