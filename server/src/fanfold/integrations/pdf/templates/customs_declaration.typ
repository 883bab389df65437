#import "components.typ": *

#let categories = (
  "Gift",
  "Documents",
  "Commercial sample",
  "Returned goods",
  "Sale of goods",
  "Other",
)
#let selected-category = "Sale of goods"

#let render-header(section) = grid(
  columns: (auto, 1fr, 150pt),
  column-gutter: 10pt,
  align: horizon,
  box(fill: black, inset: 9pt, radius: 3pt, text(size: 16pt, weight: "bold", fill: white)[CN23]),
  stack(
    spacing: 6pt,
    text(size: 13pt)[*Customs declaration* · Déclaration en douane],
    [May be opened officially · Peut être ouvert d'office],
  ),
  render-barcode(section.barcode, module-width: 1.5pt, height: 22pt),
)

#let render-address(caption, lines) = render-field(caption, text(size: 9pt, render-lines(lines)))

#let render-parties(section) = table(
  columns: (3fr, 4fr, 150pt),
  table.cell(rowspan: 2, render-address("From", section.sender)),
  table.cell(rowspan: 2, render-address("To", section.recipient)),
  render-field("Sender's customs reference", section.sender_reference),
  render-caption("Importer's reference and phone"),
)

#let render-contents(section) = table(
  columns: (1fr, auto, auto, auto, auto, auto),
  align: (left, right, right, right, left, left),
  table.header(
    ..(
      "Detailed description of contents",
      "Quantity",
      "Net weight",
      "Value",
      "HS tariff number",
      "Country of origin",
    ).map(render-caption),
  ),
  ..for line in section.lines {
    (
      line.description,
      str(line.quantity),
      line.net_weight,
      line.value,
      line.tariff_code,
      line.origin_country,
    )
  },
  table.cell(colspan: 2)[*Total*],
  strong(section.total_weight),
  strong(section.total_value),
  table.cell(colspan: 2)[],
)

#let render-category(category) = {
  let mark = if category == selected-category { align(center + horizon)[*X*] }
  grid(
    columns: 2,
    column-gutter: 4pt,
    align: horizon,
    box(width: 9pt, height: 9pt, stroke: 0.5pt, mark), category,
  )
}

#let render-particulars(section) = table(
  columns: (1fr, 1fr, 1fr, 150pt),
  table.cell(colspan: 2, render-field(
    "Category of item",
    grid(columns: 3, column-gutter: 12pt, row-gutter: 4pt, ..categories.map(render-category)),
  )),
  render-caption("Total gross weight"),
  render-field("Postal charges", section.postal_charges),
  table.cell(colspan: 2, render-field("Comments", section.comments)),
  render-caption("Licence or certificate"),
  render-caption("Office and date of posting"),
  table.cell(colspan: 3, inset: (y: 11pt))[
    I certify that the particulars given in this customs declaration are correct and that this item
    does not contain any dangerous article or articles prohibited by legislation or by postal or
    customs regulations.
  ],
  render-caption("Date and signature for the sender"),
)

#let render-customs-declaration(section) = page(
  paper: "a5",
  flipped: true,
  margin: (rest: 22pt, bottom: 32pt),
  // Identifies each further page of a long declaration.
  footer: text(size: 7pt)[CN23 · #section.barcode.text],
  {
    set text(size: 8pt)
    set block(spacing: 8pt)
    set table(stroke: 0.5pt, inset: 6pt)
    set table.cell(breakable: false)

    render-header(section)
    render-parties(section)
    render-contents(section)
    block(breakable: false, render-particulars(section))
  },
)
