export default function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}
