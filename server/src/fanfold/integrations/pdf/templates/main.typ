#import "address_label.typ": render-address-label
#import "customs_declaration.typ": render-customs-declaration
#import "invoice_sheet.typ": render-invoice-sheet
#import "notice.typ": render-notice
#import "packing_slip.typ": render-packing-slip

#let renderer-by-template = (
  address_label: render-address-label,
  customs_declaration: render-customs-declaration,
  invoice_sheet: render-invoice-sheet,
  notice: render-notice,
  packing_slip: render-packing-slip,
)
#let input = json(bytes(sys.inputs.document))

#set document(title: input.title, author: "Fanfold")
#set text(font: (
  "Noto Sans",
  "Noto Sans Arabic",
  "Noto Sans Hebrew",
  "Noto Sans Thai",
  "Noto Sans Devanagari",
  "Noto Sans CJK SC",
  "Noto Emoji",
))

// Typst lets a word that is wider than its line overflow. The empty boxes allow breaks, which the
// outer box limits to that case. Arabic is exempt, because its letters must stay joined.
#show regex("[^\s\p{Arabic}-]{17,}"): word => box(word.text.clusters().join(box()))

#for section in input.sections {
  renderer-by-template.at(section.template)(section)
}
