import * as metrics from './metrics';

const { PRINT_COLORS: colors } = metrics;

/** A page is slightly lower than the paper, so that rounding in a print engine cannot add an empty page. */
export const REPORT_STYLESHEET = `
@page{size:A4 landscape;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font:${metrics.FONT_SIZE}pt/${metrics.LINE_HEIGHT}pt ${metrics.PRINT_FONT_FAMILY};color:${colors.text};background:#fff;-webkit-text-size-adjust:none;font-variant-ligatures:none}
.page{position:relative;width:${metrics.PAGE_WIDTH - 1}pt;height:${metrics.PAGE_HEIGHT - 4}pt;overflow:hidden;break-inside:avoid}
.page+.page{break-before:page;page-break-before:always}
header,main,footer{position:absolute;left:${metrics.PAGE_MARGIN}pt;width:${metrics.CONTENT_WIDTH}pt}
header,footer{display:flex;justify-content:space-between;gap:24pt}
header{top:22pt;height:32pt;align-items:flex-end;padding-bottom:4pt;border-bottom:1.5pt solid ${colors.accent}}
h1,header b{flex:auto;font-size:11pt;line-height:13pt;overflow-wrap:anywhere}
header b{text-align:right;font-weight:400}
main{top:${metrics.CONTENT_TOP}pt;height:${metrics.CONTENT_HEIGHT}pt}
footer{top:${metrics.CONTENT_TOP + metrics.CONTENT_HEIGHT + 8}pt;padding-top:4pt;border-top:.75pt solid ${colors.rule};color:${colors.muted}}
h2{height:${metrics.HEADING_HEIGHT}pt;font-size:${metrics.HEADING_FONT_SIZE}pt;line-height:21pt;white-space:nowrap}
p{white-space:pre}
.line{height:${metrics.LINE_HEIGHT}pt}
.row{display:flex;border-bottom:.75pt solid ${colors.rule}}
.row p{flex:none;padding:${metrics.CELL_PADDING_Y}pt ${metrics.CELL_PADDING_X}pt 0}
.header{font-weight:700;background:${colors.fill}}
.columns{display:flex;gap:${metrics.BLOCK_GAP}pt}
.box{flex:1;min-width:0;padding:8pt ${metrics.BOX_PADDING_X}pt;border:.75pt solid ${colors.rule};border-radius:5pt}
.figure{font-size:${metrics.FIGURE_FONT_SIZE}pt;line-height:27pt;font-weight:700}
.field{height:31pt;padding-top:19pt;border-bottom:.75pt solid ${colors.muted}}
.drawing,img{display:block;width:100%;object-fit:contain}
figure p{padding-top:3pt;text-align:center}
.success{color:${colors.success};font-weight:700}
.warning{color:${colors.warning};font-weight:700}
.error{color:${colors.error};font-weight:700}
.muted{color:${colors.muted};font-weight:400}
`;
