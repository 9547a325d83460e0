import type { PaperRef } from "../../model/arxivId";
import { type Clip, NOTE_LIMIT, noteLength } from "../../model/clip";
import type { Sql } from "../database";
import { indexClips } from "./clipSearch";
import { deleteImages } from "./images";

export const CLIP_COLUMNS = `clips.id, clips.arxiv_id AS arxivId, clips.version, page_number AS pageNumber,
  page_width AS pageWidth, page_height AS pageHeight, page_image_path AS pageImagePath, thumbnail_path AS thumbnailPath,
  note, overlong_note AS overlongNote, clips.created_at AS createdAt, clips.updated_at AS updatedAt`;

export async function insertClip(sql: Sql, clip: Clip, pageText: string): Promise<void> {
  await sql.run(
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
  await indexClips(sql, [clip.id]);
}

export function findClip(sql: Sql, id: string): Promise<Clip | null> {
  return sql.first(`SELECT ${CLIP_COLUMNS} FROM clips WHERE id = ?`, [id]);
}

export async function findPageText(sql: Sql, id: string): Promise<string> {
  return (
    (await sql.first<{ text: string }>("SELECT page_text AS text FROM clips WHERE id = ?", [id]))
      ?.text ?? ""
  );
}

/** By page, and a page's newest clip first. */
export function listClipsOfVersion(sql: Sql, { arxivId, version }: PaperRef): Promise<Clip[]> {
  return sql.all(
    `SELECT ${CLIP_COLUMNS} FROM clips WHERE arxiv_id = ? AND version = ? ORDER BY page_number, seq DESC`,
    [arxivId, version],
  );
}

/** Text past the limit is kept whole beside the note, and does not replace it. */
export function saveNote(sql: Sql, id: string, text: string, now: number): Promise<void> {
  if (noteLength(text) > NOTE_LIMIT)
    return sql.run("UPDATE clips SET overlong_note = ? WHERE id = ?", [text, id]);
  return sql.transaction(async (tx) => {
    await tx.run("UPDATE clips SET note = ?, overlong_note = NULL, updated_at = ? WHERE id = ?", [
      text,
      now,
      id,
    ]);
    await indexClips(tx, [id]);
  });
}

/** Returns the image files that the clips referred to. */
export async function deleteClipRows(sql: Sql, ids: string[]): Promise<string[]> {
  const chosen = "id IN (SELECT value FROM json_each(?))";
  const json = JSON.stringify(ids);
  const clips = await sql.all<Clip>(`SELECT ${CLIP_COLUMNS} FROM clips WHERE ${chosen}`, [json]);
  const paths = clips.flatMap(({ pageImagePath, thumbnailPath }) => [pageImagePath, thumbnailPath]);
  await sql.run(`DELETE FROM clip_search WHERE rowid IN (SELECT seq FROM clips WHERE ${chosen})`, [
    json,
  ]);
  await sql.run(`DELETE FROM clips WHERE ${chosen}`, [json]);
  await deleteImages(sql, paths);
  return paths;
}

export function findClipByImage(sql: Sql, path: string): Promise<Clip | null> {
  return sql.first(
    `SELECT ${CLIP_COLUMNS} FROM clips WHERE ? IN (page_image_path, thumbnail_path)`,
    [path],
  );
}
