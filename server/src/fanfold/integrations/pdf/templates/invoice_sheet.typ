#import "components.typ": *

#let colors = (
  text: rgb("#10152E"),
  text-secondary: rgb("#5A6580"),
  surface: rgb("#F4F5FB"),
  border: rgb("#E4E7F2"),
  primary: rgb("#3324F0"),
  primary-container: rgb("#ECEBFF"),
)
#let caption-style = (size: 7.5pt, fill: colors.text-secondary)

#let render-header(section) = grid(
  columns: (auto, 1fr),
  align: (top, right),
  render-logo(20pt, fill: colors.primary),
  stack(
    spacing: 9pt,
    text(size: 26pt, weight: "bold", section.heading),
    text(fill: colors.text-secondary)[#section.subheading · #section.number],
  ),
)

#let render-parties(section) = grid(
  columns: (1fr, 1fr),
  column-gutter: 14pt,
  render-field("Billed and shipped to", render-lines(section.buyer_lines), ..caption-style),
  render-field("Sold by", render-lines(section.seller_lines), ..caption-style),
)

#let render-details(details) = block(fill: colors.surface, radius: 8pt, inset: 14pt, grid(
  columns: (1fr,) * 4,
  gutter: 14pt,
  ..details.map(((caption, value)) => render-field(caption, strong(value), ..caption-style)),
))

#let render-items(lines) = {
  let has-discount = lines.any(line => line.discount != none)
  let discount-caption = if has-discount { "Discount" } else { "" }
  let captions = ("Description", "Quantity", "Net unit price", discount-caption, "Net amount")
  table(
    columns: (1fr, auto, auto, if has-discount { auto } else { 0pt }, auto),
    align: (left, right, right, right, right),
    inset: (x, _) => (left: if x > 0 { 12pt } else { 14pt }, right: 14pt, y: 10pt),
    stroke: (_, y) => (bottom: if y == 0 { 1pt + colors.text } else { 0.75pt + colors.border }),
    table.header(..captions.map(caption => render-caption(caption, ..caption-style))),
    ..for line in lines {
      (line.description, str(line.quantity), line.unit_price, line.discount, line.net_amount)
    },
  )
}

#let render-totals(section) = block(width: 55%, breakable: false, stack(
  spacing: 8pt,
  grid(
    columns: (1fr, auto),
    align: (left, right),
    inset: (x: 14pt, y: 5pt),
    ..section.subtotals.flatten(),
  ),
  block(fill: colors.primary-container, radius: 8pt, inset: 14pt, {
    set text(size: 13pt, weight: "bold", fill: colors.primary)
    [#section.total_label #h(1fr) #section.total]
  }),
))

#let render-footer(section) = context {
  set text(size: 8pt, fill: colors.text-secondary)
  section.footer
  h(1fr)
  [#section.number · Page #counter(page).display("1 / 1", both: true)]
}

#let render-invoice-sheet(section) = page(
  paper: "a4",
  margin: (x: 20mm, top: 22mm, bottom: 24mm),
  footer: render-footer(section),
  {
    set text(size: 9.5pt, fill: colors.text)
    set par(leading: 0.75em)
    set block(spacing: 26pt)
    set table.cell(breakable: false)

    render-header(section)
    v(12pt)
    render-parties(section)
    render-details(section.details)
    render-items(section.lines)
    v(12pt, weak: true)
    align(right, render-totals(section))
    block(breakable: false, render-field("Notes", render-lines(section.notes), ..caption-style))
  },
)
