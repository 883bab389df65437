// Only black is used, because thermal printers have no gray.

#import "components.typ": *

#let render-details(details) = grid(
  columns: (1fr,) * details.len(),
  inset: (x: 11pt, y: 8pt),
  stroke: (x, _) => (left: if x > 0 { 0.75pt }),
  ..details.map(((caption, value)) => render-field(caption, strong(value))),
)

#let render-address-label(section) = page(..label-size, margin: 10pt, {
  set text(size: 9pt)
  set par(leading: 0.6em)

  let header = grid(
    columns: (auto, 1fr),
    align: (horizon, horizon + right),
    render-logo(14pt), text(size: 12pt, weight: "bold", section.heading),
  )
  let sender = render-field("From", render-lines(section.sender))
  let recipient = grid(
    rows: (auto, 1fr),
    row-gutter: 10pt,
    box(fill: black, inset: (x: 6pt, y: 4pt), render-caption("Ship to", size: 8pt, fill: white)),
    block(width: 100%, height: 100%, shrink-to-fit(strong(render-lines(section.recipient)), 16pt)),
  )
  let details = if section.details != () { render-details(section.details) }
  let postage-note = align(center, render-caption("Address label only · Postage not included"))

  block(height: 100%, stroke: 1.5pt, radius: 6pt, grid(
    columns: 1fr,
    rows: (auto, auto, 1fr, auto, auto, auto),
    inset: 11pt,
    stroke: (_, y) => (top: if y > 0 { 0.75pt }),
    header,
    sender,
    recipient,
    grid.cell(inset: 0pt, details),
    render-barcode(section.barcode, height: 42pt),
    grid.cell(inset: 6pt, postage-note),
  ))
})
