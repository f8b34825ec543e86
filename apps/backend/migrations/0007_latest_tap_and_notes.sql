CREATE TABLE "wishlist_notes" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"texts" text[] NOT NULL,
	"step" text NOT NULL,
	"stepped_at" timestamp with time zone,
	"stepped_on" text,
	"added_at" timestamp with time zone,
	"receipts" jsonb NOT NULL,
	CONSTRAINT "wishlist_notes_user_id_notice_no_pk" PRIMARY KEY("user_id","notice_no")
);
--> statement-breakpoint
CREATE TABLE "wishlist_taps" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"device" text,
	"tapped_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wishlist_taps_user_id_notice_no_pk" PRIMARY KEY("user_id","notice_no")
);
--> statement-breakpoint
ALTER TABLE "wishlists" ADD COLUMN "notes_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "wishlist_notes" ADD CONSTRAINT "wishlist_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_notes" ADD CONSTRAINT "wishlist_notes_notice_no_animals_notice_no_fk" FOREIGN KEY ("notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_taps" ADD CONSTRAINT "wishlist_taps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_taps" ADD CONSTRAINT "wishlist_taps_notice_no_animals_notice_no_fk" FOREIGN KEY ("notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Until now a tap counted from its arrival. A heart without a receipt has only its date.
INSERT INTO "wishlist_taps" ("user_id", "notice_no", "device", "tapped_at")
SELECT DISTINCT ON ("user_id", "notice_no") "user_id", "notice_no", "device", "at"
FROM (
	SELECT "user_id", "notice_no", "device", "received_at" AS "at" FROM "wishlist_receipts" WHERE NOT "refused"
	UNION ALL SELECT "user_id", "notice_no", NULL, "added_at" FROM "wishlist_items"
) AS "known"
WHERE "notice_no" IN (SELECT "notice_no" FROM "animals")
ORDER BY "user_id", "notice_no", "at" DESC, "device";
