import type { Clip } from "../../model/clip";
import type { Sql } from "../database";

const CLIP_COLUMNS = `id, arxiv_id AS arxivId, version, page_number AS pageNumber, page_width AS pageWidth,
  page_height AS pageHeight, page_image_path AS pageImagePath, thumbnail_path AS thumbnailPath, note,
  created_at AS createdAt, updated_at AS updatedAt`;

export function insertClip(sql: Sql, clip: Clip, pageText: string): Promise<void> {
  return sql.run(
    `INSERT INTO clips (id, arxiv_id, version, page_number, page_width, page_height, page_image_path, thumbnail_path,
       note, created_at, updated_at, page_text) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      clip.id,
      clip.arxivId,
      clip.version,
      clip.pageNumber,
      clip.pageWidth,
      clip.pageHeight,
      clip.pageImagePath,
      clip.thumbnailPath,
      clip.note,
      clip.createdAt,
      clip.updatedAt,
      pageText,
    ],
  );
}

export function findClip(sql: Sql, id: string): Promise<Clip | null> {
  return sql.first(`SELECT ${CLIP_COLUMNS} FROM clips WHERE id = ?`, [id]);
}

export function listClips(sql: Sql): Promise<Clip[]> {
  return sql.all(`SELECT ${CLIP_COLUMNS} FROM clips ORDER BY created_at DESC`);
}

export function saveNote(sql: Sql, id: string, note: string, now: number): Promise<void> {
  return sql.run("UPDATE clips SET note = ?, updated_at = ? WHERE id = ?", [note, now, id]);
}
