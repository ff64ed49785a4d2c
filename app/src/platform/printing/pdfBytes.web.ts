import * as pdf from 'pdf-lib';

import {
  alignmentShare,
  isWestern,
  lineBox,
  type Mark,
  mmPerPoint,
  type PrintedDocument,
  type QrMark,
  type TextMark,
  westernPart,
} from '@gear-tracker/domain';

import { linePainter } from './linePicture.web';
import { qrRuns } from './qrRuns';

interface Tools {
  file: pdf.PDFDocument;
  page: pdf.PDFPage;
  fonts: Record<'regular' | 'bold', pdf.PDFFont>;
  paintLine: ReturnType<typeof linePainter>;
}

const isolated = (operators: pdf.PDFOperator[]): pdf.PDFOperator[] => [
  pdf.pushGraphicsState(),
  ...operators,
  pdf.popGraphicsState(),
];

function drawWestern(mark: TextMark, { fonts }: Tools): pdf.PDFOperator[] {
  const weight = mark.bold ? 'bold' : 'regular';
  const left = mark.x - mark.width * alignmentShare[mark.align];
  return [
    pdf.beginText(),
    pdf.setFontAndSize(weight, mark.size),
    pdf.setTextMatrix(1, 0, 0, -1, left, mark.baseline),
    pdf.showText(fonts[weight].encodeText(mark.text)),
    pdf.endText(),
  ];
}

/** A picture of the line, with its Western letters unseen on top so that they can be found. */
function drawOtherScript(mark: TextMark, tools: Tools): pdf.PDFOperator[] {
  const { context } = tools.file;
  const picture = tools.paintLine(mark);
  const image = context.flateStream(picture.greys, {
    Type: 'XObject',
    Subtype: 'Image',
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 4,
    Width: picture.width,
    Height: picture.height,
  });
  const name = tools.page.node.newXObject('Line', context.register(image));
  const height = mark.size * lineBox.height;
  const width = (height * picture.width) / picture.height;
  const left = mark.x - width * alignmentShare[mark.align];
  const bottom = mark.baseline - mark.size * lineBox.baseline + height;
  return [
    ...isolated([
      pdf.concatTransformationMatrix(width, 0, 0, -height, left, bottom),
      pdf.drawObject(name),
    ]),
    ...isolated([
      pdf.setTextRenderingMode(pdf.TextRenderingMode.Invisible),
      ...drawWestern({ ...mark, width, text: westernPart(mark.text) }, tools),
    ]),
  ];
}

/** One filled shape, so that no seams show between its rows. */
function drawQr({ payload, x, y, size }: QrMark): pdf.PDFOperator[] {
  const { side, runs } = qrRuns(payload);
  return isolated([
    pdf.concatTransformationMatrix(size / side, 0, 0, size / side, x, y),
    ...runs.map(run => pdf.rectangle(run.x, run.y, run.length, 1)),
    pdf.fill(),
  ]);
}

function drawMark(mark: Mark, tools: Tools): pdf.PDFOperator[] {
  if (mark.kind === 'qr') return drawQr(mark);
  if (mark.kind === 'text')
    return (isWestern(mark.text) ? drawWestern : drawOtherScript)(mark, tools);
  const { x, y, width } = mark;
  const path =
    mark.kind === 'box'
      ? [pdf.rectangle(x, y, width, mark.height)]
      : [pdf.moveTo(x, y), pdf.lineTo(x + width, y)];
  return [pdf.setLineWidth(mark.thickness), ...path, pdf.stroke()];
}

export async function pdfBytes(printed: PrintedDocument): Promise<Uint8Array> {
  const file = await pdf.PDFDocument.create({ updateMetadata: false });
  file.setTitle(printed.title);
  // "Fit to page" would move every label off its cell.
  file.catalog
    .getOrCreateViewerPreferences()
    .setPrintScaling(pdf.PrintScaling.None);
  const fonts = {
    regular: file.embedStandardFont(pdf.StandardFonts.Helvetica),
    bold: file.embedStandardFont(pdf.StandardFonts.HelveticaBold),
  };
  const paintLine = linePainter();
  const scale = 1 / mmPerPoint;
  const height = printed.size.height * scale;

  for (const marks of printed.pages) {
    const page = file.addPage([printed.size.width * scale, height]);
    for (const [weight, font] of Object.entries(fonts))
      page.node.setFontDictionary(pdf.PDFName.of(weight), font.ref);
    // From here on the page is in millimetres from its top left, as the marks are.
    const operators = [
      pdf.concatTransformationMatrix(scale, 0, 0, -scale, 0, height),
      ...marks.flatMap(mark =>
        drawMark(mark, { file, page, fonts, paintLine }),
      ),
    ];
    const content = file.context.flateStream(operators.join('\n'));
    page.node.addContentStream(file.context.register(content));
  }
  return file.save();
}
