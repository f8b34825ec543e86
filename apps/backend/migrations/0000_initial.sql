CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"nickname" text,
	"language" text DEFAULT 'ko' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "animals" (
	"notice_no" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"breed" text NOT NULL,
	"found_date" date NOT NULL,
	"notice_start" date,
	"notice_end" date,
	"status" text NOT NULL,
	"other_outcome" text,
	"region_code" text,
	"photo_sources" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;