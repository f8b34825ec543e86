ALTER TABLE "subscriptions" ADD COLUMN "filter" jsonb;--> statement-breakpoint
UPDATE "subscriptions" SET "filter" = jsonb_build_object('region', jsonb_build_array("region_code"), 'kind', "kind");--> statement-breakpoint
ALTER TABLE "subscriptions" ALTER COLUMN "filter" SET NOT NULL, DROP COLUMN "region_code", DROP COLUMN "kind";--> statement-breakpoint
CREATE INDEX "subscriptions_by_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "alert_prefs" ALTER COLUMN "interested_alerts" SET DEFAULT true;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD COLUMN "mailed_through" integer;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD COLUMN "unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD CONSTRAINT "alert_prefs_unsubscribe_token_unique" UNIQUE("unsubscribe_token");--> statement-breakpoint
DROP TABLE "open_alert_round";--> statement-breakpoint
CREATE TABLE "pending_news" (
	"notice_no" text NOT NULL,
	"change" text NOT NULL,
	CONSTRAINT "pending_news_notice_no_change_pk" PRIMARY KEY("notice_no","change")
);
--> statement-breakpoint
CREATE TABLE "unpushed_rounds" (
	"round" integer PRIMARY KEY NOT NULL,
	"pushed_through" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news" (
	"number" serial PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"reason" text NOT NULL,
	"notice_no" text NOT NULL,
	"wording" jsonb NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "news_id_unique" UNIQUE("id")
);
--> statement-breakpoint
-- Each stored notification becomes news of its own, which keeps its id, its words and its place.
CREATE TABLE "numbered_notifications" AS
SELECT *, (row_number() OVER (ORDER BY "round", "sent_at", "id"))::integer AS "number",
	jsonb_build_object('title', "title", 'body', "body") AS "words"
FROM "notifications" WHERE "user_id" IN (SELECT "id" FROM "users");--> statement-breakpoint
INSERT INTO "news"
SELECT "number", "id", replace("type", 'newInRegion', 'arrived'), "notice_no",
	jsonb_build_object('en', "words", 'ko', "words"), "sent_at"
FROM "numbered_notifications";--> statement-breakpoint
SELECT setval('news_number_seq', max("number")) FROM "news";--> statement-breakpoint
DROP TABLE "notifications";--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" text NOT NULL,
	"round" integer NOT NULL,
	"news" integer[] NOT NULL,
	"unread" integer[] NOT NULL,
	CONSTRAINT "notifications_user_id_round_pk" PRIMARY KEY("user_id","round")
);
--> statement-breakpoint
INSERT INTO "notifications"
SELECT "user_id", max("number"), array_agg("number"),
	coalesce(array_agg("number") FILTER (WHERE NOT "read"), '{}')
FROM "numbered_notifications" GROUP BY "user_id", "round";--> statement-breakpoint
DROP TABLE "numbered_notifications";--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_by_round" ON "notifications" USING btree ("round","user_id");
